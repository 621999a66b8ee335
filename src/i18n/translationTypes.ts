import type { en } from './en';

type OmitSingulars<Strings> = {
  [Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
    ? string
    : OmitSingulars<Strings[Key]>;
};

/** Requires exactly the keys of the English strings. */
export type Translation = typeof en;

/** For a language with one plural form, which i18next reads from the `_other` keys. */
export type TranslationWithoutSingulars = OmitSingulars<Translation>;
