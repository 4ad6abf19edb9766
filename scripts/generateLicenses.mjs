// Writes src/content/licenses.json. It lists the dependencies in package.json and every other package in the bundles
// that `npm run build` wrote to dist/.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { format, resolveConfig } from 'prettier';

import { PROJECT_DIRECTORY } from './projectDirectory.mjs';

const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'src/content/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e(-MIT)?(\.md|\.txt)?$/i;
const TERMS_START_PATTERN = /^\s*(Permission|Redistribution|This Font Software|GNU GENERAL|Apache License)/m;
const FONT_SCOPE = '@expo-google-fonts/';

/** The GPL file names no author. These lines are from the packages' source headers. */
const HEBCAL_COPYRIGHT =
  'Copyright (c) 1994-2020 Danny Sadinoff\nPortions copyright Eyal Schachter and Michael J. Radwin';
/** The icon font is inside `@expo/vector-icons`, which does not include its license file. */
const IONICONS_COPYRIGHT = 'Copyright (c) 2015-present Ionic (http://ionic.io/)';

function readText(...pathParts) {
  return readFileSync(join(PROJECT_DIRECTORY, ...pathParts), 'utf8');
}

function readJson(...pathParts) {
  return JSON.parse(readText(...pathParts));
}

/** Splits a license file into copyright lines and terms. The terms are unwrapped, so that equal texts compare equal. */
function parseLicenseFile(...pathParts) {
  const content = readText(...pathParts);
  const termsIndex = Math.max(content.search(TERMS_START_PATTERN), 0);
  const headerLines = content.slice(0, termsIndex).split('\n');
  const copyrightLines = headerLines.filter((line) => /copyright|©|\(c\)/i.test(line));
  const paragraphs = content
    .slice(termsIndex)
    .replace(/^-{5,}\s*$/gm, '')
    .split(/\n\s*\n/);
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    text: paragraphs
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .join('\n\n'),
  };
}

const reactNativeLicense = parseLicenseFile('node_modules/react-native/LICENSE');
// Every font is under OFL 1.1. Their copies of it differ only in a URL scheme and in stray text after the terms.
const openFontLicense = parseLicenseFile('node_modules/@expo-google-fonts/rubik/LICENSE_FONT');

function readLicense(directory, { name, license }) {
  const fileName = readdirSync(join(PROJECT_DIRECTORY, directory)).find((file) => LICENSE_FILE_PATTERN.test(file));
  if (fileName) return parseLicenseFile(directory, fileName);
  if (name.startsWith('@react-native/')) return reactNativeLicense;
  if (license !== 'MIT') throw new Error(`${name} has no license file for its license "${license}"`);
  return { copyright: '', text: reactNativeLicense.text };
}

function describeLibrary(directory) {
  const manifest = readJson(directory, 'package.json');
  const { name, license, author } = manifest;
  const { copyright, text } = readLicense(directory, manifest);
  if (name.startsWith('@hebcal/')) return { name, license, copyright: HEBCAL_COPYRIGHT, text };
  if (!copyright && !author) throw new Error(`${name} has neither a copyright line nor an author`);
  return { name, license, copyright: copyright || `Copyright (c) ${author.name ?? author}`, text };
}

function describeFont(packageName) {
  const name = basename(packageName).replace(
    /(^|-)(\w)/g,
    (_match, dash, letter) => (dash && ' ') + letter.toUpperCase(),
  );
  const { copyright } = parseLicenseFile('node_modules', packageName, 'LICENSE_FONT');
  return { name, license: 'OFL-1.1', copyright, text: openFontLicense.text };
}

function listBundledDirectories() {
  const bundles = Object.values(readJson('dist/metadata.json').fileMetadata).map(({ bundle }) => bundle);
  const sourcePaths = bundles.flatMap((bundle) => readJson('dist', `${bundle}.map`).sources);
  return sourcePaths.flatMap((path) => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

const dependencyNames = Object.keys(readJson('package.json').dependencies);
const directories = new Set([...dependencyNames.map((name) => `/node_modules/${name}`), ...listBundledDirectories()]);
const librariesByName = new Map([...directories].map(describeLibrary).map((library) => [library.name, library]));
const libraries = [...librariesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
const fonts = [
  ...dependencyNames.filter((name) => name.startsWith(FONT_SCOPE)).map(describeFont),
  { name: 'Ionicons', license: 'MIT', copyright: IONICONS_COPYRIGHT, text: reactNativeLicense.text },
];

const texts = [...new Set([...fonts, ...libraries].map(({ text }) => text))];
const replaceTextWithIndex = ({ text, ...notice }) => ({ ...notice, textIndex: texts.indexOf(text) });
const output = { fonts: fonts.map(replaceTextWithIndex), libraries: libraries.map(replaceTextWithIndex), texts };
const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(output), prettierOptions));
console.log(`${OUTPUT_PATH}: ${fonts.length} fonts, ${libraries.length} libraries, ${texts.length} license texts`);
