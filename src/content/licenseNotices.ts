import licenses from './licenses.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyright: string;
  textIndex: number;
}

// scripts/generateLicenses.mjs writes the JSON file.
export const FONT_NOTICES: LicenseNotice[] = licenses.fonts;
export const LIBRARY_NOTICES: LicenseNotice[] = licenses.libraries;

export function getLicenseParagraphs({ textIndex }: LicenseNotice): string[] {
  return licenses.texts[textIndex]?.split('\n\n') ?? [];
}
