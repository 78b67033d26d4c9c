import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND} from '@workplace/core/time';
import {Notice} from 'components/Notice';
import {useScreens} from 'lib/navigation';
import {useNow} from 'lib/useNow';
import {useStore} from 'store';

/** Every queued write waits a moment. A notice for that would only make Home jump. */
const PATIENCE_MS = 3 * SECOND;

/** What was done on this device and has not reached the server. A refusal outranks a wait. */
export function QueueNotice(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const queue = useStore(state => state.queue);
  const now = useNow(PATIENCE_MS);
  const stuck = queue.some(item => Math.abs(now - item.queuedAt) > PATIENCE_MS);
  const refused = queue.filter(item => item.refusal).length;
  const action = {label: t('home.queue.review'), onPress: () => screens.navigate('Outbox')};
  if (refused > 0) {
    return <Notice tone="bad" text={t('home.queue.refused', {count: refused})} action={action} />;
  }
  return (
    stuck && (
      <Notice
        icon="cloud-upload-outline"
        text={t('home.queue.waiting', {count: queue.length})}
        action={action}
      />
    )
  );
}
