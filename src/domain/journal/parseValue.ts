import * as v from 'valibot';
import { RuleError } from './RuleError';

/** Parses a row before it enters the journal, so that whatever is stored also passes validation on load. */
export function parseValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new RuleError('invalidValue', v.summarize(result.issues));
  return result.output;
}
