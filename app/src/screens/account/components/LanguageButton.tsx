import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {currentLanguage} from 'locales';
import {chooseLanguage} from 'services/accounts';

/** Offers the other language, in its own words, before there is a Settings screen to go to. */
export function LanguageButton(): ReactNode {
  const {t} = useTranslation();
  const other = currentLanguage() === 'en' ? 'zh' : 'en';
  return (
    <Button
      kind="plain"
      icon="translate"
      label={t(`settings.languages.${other}`)}
      onPress={() => chooseLanguage(other)}
    />
  );
}
