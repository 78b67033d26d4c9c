import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import {languageOf, type Language} from '@workplace/core';
import {isTimeZone} from '@workplace/core/time';

export const deviceLanguage = (): Language => languageOf(getLocales()[0]?.languageTag);

export const deviceTimeZone = (): string => (isTimeZone(getTimeZone()) ? getTimeZone() : 'UTC');

export const deviceRegion = (): string | undefined =>
  /^[A-Z]{2}$/.test(getCountry()) ? getCountry() : undefined;
