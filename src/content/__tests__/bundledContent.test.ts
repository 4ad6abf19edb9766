import * as v from 'valibot';
import { WEEKDAYS } from '../../domain/calendar/dates';
import { LANGUAGES } from '../../domain/language';
import { goalSchema } from '../../domain/journal/schema';
import { BUILT_IN_CATEGORIES } from '../builtInCategories';
import { FEELINGS } from '../feelingLibrary';
import { GOAL_PACKAGES, LIBRARY_GOALS, PACKAGE_TOPICS, STARTER_PACKAGES } from '../goalLibrary';
import { DAILY_QUOTES, SOS_QUOTES } from '../quoteLibrary';
import reflectionPrompts from '../reflectionPrompts.json';

const MUSAR_WORKS = [
  'Duties of the Heart',
  'Likutei Moharan',
  'Mesillat Yesharim',
  'Mishneh Torah',
  "Sha'arei Teshuvah",
  'Tomer Devorah',
];

function createTextSchema(requiredScript: RegExp, forbiddenScripts: RegExp) {
  return v.pipe(
    v.string(),
    v.regex(requiredScript),
    v.check((text) => !forbiddenScripts.test(text), 'Expected no letter of another script'),
    v.check((text) => text === text.trim(), 'Expected no surrounding whitespace'),
  );
}

const hebrewSchema = createTextSchema(/[א-ת]/, /[a-zа-я]/i);
const latinSchema = createTextSchema(/[a-z]/i, /[א-תа-я]/i);
const cyrillicSchema = createTextSchema(/[а-я]/i, /[א-ת]|[a-z]{4}/i);
const localizedEntries = { he: hebrewSchema, en: latinSchema, es: latinSchema, ru: cyrillicSchema, fr: latinSchema };
const localizedTextSchema = v.strictObject(localizedEntries);
const keySchema = v.pipe(v.string(), v.slug());
const categoryKeySchema = v.picklist(Object.keys(BUILT_IN_CATEGORIES));

const packageSchema = v.strictObject({
  key: keySchema,
  topic: categoryKeySchema,
  isStarter: v.optional(v.literal(true)),
  title: localizedTextSchema,
  goals: v.pipe(
    v.array(
      v.strictObject({
        libraryKey: keySchema,
        title: v.intersect([localizedTextSchema, v.record(v.string(), goalSchema.entries.title)]),
        categoryName: categoryKeySchema,
        points: goalSchema.entries.points,
        weekdays: v.optional(v.pipe(goalSchema.entries.weekdays, v.nonEmpty(), v.maxLength(WEEKDAYS.length - 1))),
      }),
    ),
    v.nonEmpty(),
  ),
});

const quoteSchema = v.strictObject({
  ref: v.pipe(v.string(), v.regex(/^[A-Z].* \d+(:\d+)*$/)),
  source: localizedTextSchema,
  original: v.pipe(hebrewSchema, v.regex(/[\u05B0-\u05BB]/, 'Expected vowel points')),
  translations: v.strictObject({ ...localizedEntries, he: v.optional(hebrewSchema) }),
});

const feelingSchema = v.strictObject({
  key: keySchema,
  label: localizedTextSchema,
  encouragements: v.pipe(v.array(localizedTextSchema), v.length(3)),
});

function listSchemaIssues(itemSchema, items) {
  const { issues = [] } = v.safeParse(v.array(itemSchema), items);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getBookTitle({ ref }) {
  return ref.replace(/(,| \d).*/, '');
}

function countQuotesFrom(...bookTitles: string[]) {
  return DAILY_QUOTES.filter((quote) => bookTitles.includes(getBookTitle(quote))).length;
}

function removeVowels(text: string) {
  return text.replace(/[\u0591-\u05BD\u05BF-\u05C7]/g, '');
}

describe.each([
  ['goalPackages.json', packageSchema, GOAL_PACKAGES, LIBRARY_GOALS.map((goal) => goal.title)],
  ['quotes.json', quoteSchema, DAILY_QUOTES, DAILY_QUOTES.map((quote) => quote.translations)],
  ['sosQuotes.json', quoteSchema, SOS_QUOTES, SOS_QUOTES.map((quote) => quote.translations)],
  ['feelings.json', feelingSchema, FEELINGS, FEELINGS.flatMap((feeling) => feeling.encouragements)],
  ['reflectionPrompts.json', localizedTextSchema, reflectionPrompts, reflectionPrompts],
])('%s', (_fileName, itemSchema, items, texts) => {
  it('matches its schema in five languages', () => {
    expect(listSchemaIssues(itemSchema, items)).toEqual([]);
  });

  it('has no English text in Spanish or French', () => {
    expect(texts.filter(({ en, es, fr }) => es === en || fr === en)).toEqual([]);
  });

  it.each(LANGUAGES)('repeats no text in %s', (language) => {
    expect(listDuplicates(texts.flatMap((text) => text[language] ?? []))).toEqual([]);
  });
});

describe('goal library', () => {
  it('has at least 14 packages', () => {
    expect(GOAL_PACKAGES.length).toBeGreaterThanOrEqual(14);
  });

  it('has at least 70 goals', () => {
    expect(LIBRARY_GOALS.length).toBeGreaterThanOrEqual(70);
  });

  it('covers every built-in category', () => {
    expect(PACKAGE_TOPICS).toEqual(Object.keys(BUILT_IN_CATEGORIES));
  });

  it('has unique package keys', () => {
    expect(listDuplicates(GOAL_PACKAGES.map(({ key }) => key))).toEqual([]);
  });

  it('has unique library keys', () => {
    expect(listDuplicates(LIBRARY_GOALS.map(({ libraryKey }) => libraryKey))).toEqual([]);
  });

  it('marks three packages for onboarding', () => {
    expect(STARTER_PACKAGES).toHaveLength(3);
  });
});

describe('daily quotes', () => {
  it('has one for each day of a leap year', () => {
    expect(DAILY_QUOTES).toHaveLength(366);
  });

  it('repeats no original', () => {
    expect(listDuplicates(DAILY_QUOTES.map(({ original }) => removeVowels(original)))).toEqual([]);
  });

  it('has originals of at most 25 words', () => {
    expect(DAILY_QUOTES.filter(({ original }) => original.split(/[ ־]/).length > 25)).toEqual([]);
  });

  it('takes at most 40% from one book', () => {
    const largestCount = Math.max(...DAILY_QUOTES.map((quote) => countQuotesFrom(getBookTitle(quote))));

    expect(largestCount / DAILY_QUOTES.length).toBeLessThanOrEqual(0.4);
  });

  it('takes at least 60 from Pirkei Avot', () => {
    expect(countQuotesFrom('Pirkei Avot')).toBeGreaterThanOrEqual(60);
  });

  it('takes at least 40 from the later musar works', () => {
    expect(countQuotesFrom(...MUSAR_WORKS)).toBeGreaterThanOrEqual(40);
  });

  it('never takes consecutive days from one book', () => {
    const bookTitles = DAILY_QUOTES.map(getBookTitle);

    expect(DAILY_QUOTES.filter((_quote, index) => bookTitles[index] === bookTitles[index - 1])).toEqual([]);
  });
});

describe('SOS content', () => {
  it('has at least 12 quotes', () => {
    expect(SOS_QUOTES.length).toBeGreaterThanOrEqual(12);
  });

  it('has at least 8 distinct feelings', () => {
    expect(new Set(FEELINGS.map(({ key }) => key)).size).toBeGreaterThanOrEqual(8);
  });
});

describe('the Divine Name', () => {
  it('is never written out in a quote', () => {
    expect(removeVowels(JSON.stringify([DAILY_QUOTES, SOS_QUOTES]))).not.toContain('יהוה');
  });
});
