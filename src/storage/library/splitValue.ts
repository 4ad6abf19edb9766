// Android cannot read a value above 2 MB, so a JSON text is split into pieces named `name`, `name#1`, `name#2`, ...
import type * as v from 'valibot';
import type { Database, NamedValue } from '../database';
import { readJson } from '../readJson';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a piece stays below 500 KB. */
export const MAX_PIECE_LENGTH = 160_000;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function getPieceName(name: string, pieceIndex: number): string {
  return pieceIndex === 0 ? name : `${name}#${pieceIndex}`;
}

export function serializeSplitValue(name: string, value: unknown): NamedValue[] {
  const text = JSON.stringify(value);
  const pieces: NamedValue[] = [];
  let offset = 0;
  while (offset < text.length) {
    const slice = text.slice(offset, offset + MAX_PIECE_LENGTH);
    // Half of a surrogate pair has no UTF-8 encoding.
    const piece = TRAILING_HIGH_SURROGATE.test(slice.slice(-1)) ? slice.slice(0, -1) : slice;
    pieces.push([getPieceName(name, pieces.length), piece]);
    offset += piece.length;
  }
  return pieces;
}

export async function writeSplitValue(database: Database, name: string, value: unknown): Promise<void> {
  const pieces = serializeSplitValue(name, value);
  // Reading stops at the first missing piece, so this cuts off the rest of a longer previous value.
  await database.remove([getPieceName(name, pieces.length)]);
  for (const [pieceName, piece] of pieces) await database.write(pieceName, piece);
}

async function readPieces(database: Database, name: string): Promise<string | null> {
  const pieces: string[] = [];
  let piece = await database.read(name);
  while (piece !== null) {
    pieces.push(piece);
    piece = await database.read(getPieceName(name, pieces.length));
  }
  return pieces.length > 0 ? pieces.join('') : null;
}

/** Returns null when the value is missing or unreadable. */
export async function readSplitValue<Schema extends v.GenericSchema>(
  database: Database,
  name: string,
  schema: Schema,
): Promise<v.InferOutput<Schema> | null> {
  const result = await readJson(() => readPieces(database, name), schema);
  return result.status === 'valid' ? result.value : null;
}

export async function removeValuesWithPrefix(database: Database, prefix: string): Promise<void> {
  await database.remove((await database.listNames()).filter((name) => name.startsWith(prefix)));
}
