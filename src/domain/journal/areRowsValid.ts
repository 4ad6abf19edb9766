import * as v from 'valibot';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isCustomSchema(schema: v.GenericSchema): schema is v.CustomSchema<unknown, undefined> {
  return schema.type === 'custom' && !('pipe' in schema);
}

/**
 * Checks each distinct value of each field once, which is several times faster than parsing rows that repeat their
 * values. `rowSchema` must have no default, transformation or row-wide check.
 */
export function areRowsValid(rowSchema: { entries: v.ObjectEntries }, rows: unknown): boolean {
  if (!Array.isArray(rows) || !rows.every(isObject)) return false;
  return Object.entries(rowSchema.entries).every(([fieldName, fieldSchema]) => {
    const values = rows.map((row) => row[fieldName]);
    // A custom schema is one predicate, which costs less than finding the distinct values.
    if (isCustomSchema(fieldSchema)) return values.every(fieldSchema.check);
    return v.is(v.array(fieldSchema), [...new Set(values)]);
  });
}
