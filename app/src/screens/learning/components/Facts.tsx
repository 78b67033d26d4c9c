import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LearningCard} from '@workplace/core/learning';
import {dateAt} from '@workplace/core/time';
import {Chip} from 'components/Chip';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDate} from 'lib/format';
import {useZone} from 'store';

/** When an item came out, how long it takes, and what kind it is. */
export function Facts({item}: {item: LearningCard}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const when = item.weekOf
    ? t('learning.weekOf', {date: formatDate(item.weekOf)})
    : formatDate(dateAt(Date.parse(item.publishedAt), zone));
  return (
    <>
      <Text ink="accent">{t('learning.whenAndLength', {when, minutes: item.minutes})}</Text>
      <Stack row wrap>
        {item.category && <Chip tone="info" label={t(`learning.categories.${item.category}`)} />}
        {item.audioUrl ? <Chip tone="good" icon="headphones" label={t('learning.audio')} /> : null}
        {item.isSample && <Chip label={t('learning.sample')} />}
      </Stack>
    </>
  );
}
