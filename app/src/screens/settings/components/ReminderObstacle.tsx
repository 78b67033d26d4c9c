import type {ReactNode} from 'react';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Notice} from 'components/Notice';
import {findObstacle, openSettingsFor} from 'services/device/notifications';

/** Leads to the system setting that silences or delays reminders. It looks again on the return. */
export function ReminderObstacle(): ReactNode {
  const {t} = useTranslation();
  const {data: obstacle} = useQuery({queryKey: ['obstacle'], queryFn: findObstacle, staleTime: 0});
  return obstacle ? (
    <Notice
      tone="warn"
      text={t(`settings.obstacles.${obstacle}`)}
      action={{label: t('settings.allow'), onPress: () => openSettingsFor(obstacle)}}
    />
  ) : null;
}
