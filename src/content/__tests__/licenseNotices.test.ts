import { dependencies } from '../../../package.json';
import { FONT_NOTICES, getLicenseParagraphs, LIBRARY_NOTICES } from '../licenseNotices';
import { texts } from '../licenses.json';

const NOTICES = [...FONT_NOTICES, ...LIBRARY_NOTICES];

// To update the list: npm run build && node scripts/generateLicenses.mjs
describe('license notices', () => {
  it('list every dependency in package.json', () => {
    const listedNames = LIBRARY_NOTICES.map(({ name }) => name);

    expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  it('each have a copyright line', () => {
    expect(NOTICES.filter(({ copyright }) => copyright === '')).toEqual([]);
  });

  it('each have a license text', () => {
    expect(NOTICES.filter((notice) => getLicenseParagraphs(notice).length === 0)).toEqual([]);
  });

  it('store each distinct text once', () => {
    expect(new Set(texts).size).toBe(texts.length);
  });
});
