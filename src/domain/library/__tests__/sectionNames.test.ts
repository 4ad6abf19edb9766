import quotes from '../../../content/quotes.json';
import sosQuotes from '../../../content/sosQuotes.json';
import { locateQuotedSegment } from '../sectionNames';

const QUOTED_BOOKS = [
  'Deuteronomy',
  'Duties of the Heart',
  'Ecclesiastes',
  'Exodus',
  'Genesis',
  'Hosea',
  'Isaiah',
  'Jeremiah',
  'Job',
  'Lamentations',
  'Leviticus',
  'Likutei Moharan',
  'Mesillat Yesharim',
  'Micah',
  'Mishneh Torah, Human Dispositions',
  'Mishneh Torah, Repentance',
  'Numbers',
  'Pirkei Avot',
  'Proverbs',
  'Psalms',
  "Sha'arei Teshuvah",
  'Tomer Devorah',
];

describe('locateQuotedSegment', () => {
  it.each([
    ['Psalms 90:12', 'Psalms', 'Psalms 90', 11],
    ['Mishneh Torah, Repentance 3:4', 'Mishneh Torah, Repentance', 'Mishneh Torah, Repentance 3', 3],
    ['Likutei Moharan, Part II 48:2:7', 'Likutei Moharan', 'Likutei Moharan, Part II 48:2', 6],
    ['Mesillat Yesharim, Introduction 2', 'Mesillat Yesharim', 'Mesillat Yesharim, Introduction', 1],
  ])('locates %s', (segmentRef, bookTitle, sectionRef, segmentIndex) => {
    expect(locateQuotedSegment(segmentRef)).toEqual({ bookTitle, sectionRef, segmentIndex });
  });

  it('locates every bundled quote in a section of a known book', () => {
    for (const { ref } of [...quotes, ...sosQuotes]) {
      const { bookTitle, sectionRef, segmentIndex } = locateQuotedSegment(ref);

      expect(QUOTED_BOOKS).toContain(bookTitle);
      expect(`${sectionRef}:${segmentIndex + 1}`).toBe(ref);
    }
  });
});
