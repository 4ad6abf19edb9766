describe('plurals without a native Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;
  let getI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ getI18n } = jest.requireActual('../i18n'));
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it.each([
    ['ru', 1, '1 день'],
    ['ru', 2, '2 дня'],
    ['ru', 5, '5 дней'],
    ['ru', 11, '11 дней'],
    ['ru', 21, '21 день'],
    ['he', 2, 'יומיים'],
    ['he', 20, '20 ימים'],
    ['fr', 0, '0 jour'],
    ['es', 0, '0 días'],
    ['en', 1, '1 day'],
  ])('in %s, writes %i days as %j', (language, count, expectedText) => {
    expect(getI18n(language).t('common.dayCount', { count })).toBe(expectedText);
  });
});
