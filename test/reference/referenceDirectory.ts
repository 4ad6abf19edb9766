import path from 'node:path';

if (!process.env.REFERENCE_DATA_DIR) {
  throw new Error('REFERENCE_DATA_DIR must name the directory that contains sefaria/ and sources/');
}

export const REFERENCE_DIRECTORY = path.resolve(process.env.REFERENCE_DATA_DIR);
