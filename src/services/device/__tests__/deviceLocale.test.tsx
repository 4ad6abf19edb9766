import { deviceLocale } from '../deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'he-IL' }, { languageTag: 'fr-FR' }] }));

describe('deviceLocale', () => {
  it('returns the language tags in order of preference', () => {
    expect(deviceLocale.getLanguageTags()).toEqual(['he-IL', 'fr-FR']);
  });
});
