/** What a rule needs from the outside to stay pure. */
export interface ChangeContext {
  now: Date;
  createId(): string;
}
