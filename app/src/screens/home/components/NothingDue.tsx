import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Reminder} from '@workplace/core/home';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useZone} from 'store';
import {colors} from 'theme';

export function NothingDue({next}: {next: Reminder | undefined}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  return (
    <Card>
      <Stack row gap={3}>
        <Icon name="check-circle-outline" size={32} color={colors.action} />
        <Stack grow gap={0}>
          <Text bold size="medium">
            {t('home.nothingDue')}
          </Text>
          <Text ink="muted" numberOfLines={2}>
            {next
              ? t('home.nextDue', {when: formatMoment(next.fireAt, zone), title: next.title})
              : t('home.nothingHint')}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
