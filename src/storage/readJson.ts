import * as v from 'valibot';

export type ReadResult<Value> = { status: 'valid'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

/** Reads and validates a stored value. A read error, malformed JSON and a schema violation are all `unreadable`. */
export async function readJson<Schema extends v.GenericSchema>(
  readText: () => Promise<string | null>,
  schema: Schema,
): Promise<ReadResult<v.InferOutput<Schema>>> {
  try {
    const text = await readText();
    return text === null ? { status: 'missing' } : { status: 'valid', value: v.parse(schema, JSON.parse(text)) };
  } catch {
    return { status: 'unreadable' };
  }
}
