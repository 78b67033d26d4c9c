import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from 'components/Notice';
import {useScreens} from 'lib/navigation';
import {useStore} from 'store';

/** What was done on this device and has not reached the server. A refusal outranks a wait. */
export function QueueNotice(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const queue = useStore(state => state.queue);
  const refused = queue.filter(item => item.refusal).length;
  const action = {label: t('home.queue.review'), onPress: () => screens.navigate('Outbox')};
  if (refused > 0) {
    return <Notice tone="bad" text={t('home.queue.refused', {count: refused})} action={action} />;
  }
  return queue.length === 0 ? null : (
    <Notice
      icon="cloud-upload-outline"
      text={t('home.queue.waiting', {count: queue.length})}
      action={action}
    />
  );
}
