export type RuleErrorCode =
  'outsideEditWindow' | 'goalLimit' | 'categoryLimit' | 'categoryNotEmpty' | 'invalidValue' | 'notFound';

/** A rejected change to the journal. The UI translates `code`. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
