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

i18next.use(initReactI18next).init({
  resources: {en: {translation: en}, zh: {translation: zh satisfies Translated<typeof en>}},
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
