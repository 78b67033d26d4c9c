import i18next, {type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {languageOf, type Language} from '@workplace/core';
import {en} from './en';
import {zh} from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Every English key, less the singular forms, which Chinese lacks. */
type Translated<Words> = {
  [Key in keyof Words as Key extends `${string}_one` ? never : Key]: Words[Key] extends string
    ? string
    : Translated<Words[Key]>;
};

export type WordKey = ParseKeys;

/** Hermes lacks `Intl.PluralRules`. i18next then counts as English does, and asks Chinese for singulars. */
const withSingulars = (words: object): object =>
  Object.fromEntries(
    Object.entries(words).flatMap<unknown[]>(([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [key, key.replace(/_other$/, '_one')].map(name => [name, value])
        : [[key, withSingulars(value)]],
    ),
  );

i18next.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    zh: {translation: withSingulars(zh satisfies Translated<typeof en>)},
  },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native never reads text as markup.
  interpolation: {escapeValue: false},
});

/** For code outside components. Components call `useTranslation`, which follows a change of language. */
export const {t} = i18next;

export const currentLanguage = (): Language => languageOf(i18next.language);

export const showLanguage = (language: Language): Promise<unknown> =>
  i18next.changeLanguage(language);
