import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'layouts/Screen';

export function Home(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('home.title')}>
      <EmptyState icon="check-circle-outline" title={t('home.nothingDue')} />
    </Screen>
  );
}
