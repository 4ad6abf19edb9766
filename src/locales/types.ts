import type { en } from './en';

/** The CLDR plural categories of each translated language. */
interface PluralCategories {
  he: 'one' | 'two' | 'other';
  es: 'one' | 'many' | 'other';
  ru: 'one' | 'few' | 'many' | 'other';
  fr: 'one' | 'many' | 'other';
}

type Translate<Source, Category extends string> = {
  [Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_${Category}` : Key]: Source[Key] extends string
    ? string
    : Translate<Source[Key], Category>;
};

/** The English keys, with one form of each plural key for every plural category of `Code`. */
export type Translation<Code extends keyof PluralCategories> = Translate<typeof en, PluralCategories[Code]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
