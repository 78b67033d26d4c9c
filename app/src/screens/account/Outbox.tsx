import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {InputOf, Route} from '@workplace/core';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {formatMoment} from 'lib/format';
import {useAction} from 'lib/useAction';
import {keptFilesIn} from 'services/api/media';
import {discardItem, retryItem} from 'services/queue';
import {kindOf, sendQueue} from 'services/queue/courier';
import {useStore, useZone} from 'store';
import type {QueueItem} from 'store/queue';

/** The send queue: what waits for a signal, and what the server declined, with its reason. */
export function Outbox(): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const items = useStore(state => state.queue);
  const [discarding, setDiscarding] = useState<QueueItem>();
  const send = useAction(() => sendQueue());
  const retry = useAction(retryItem);

  const renderItem = (item: QueueItem): ReactElement => (
    <Row
      title={kindOf(item)?.describe(item.input as InputOf<Route>) ?? item.kind}
      // This may be the only copy of what was typed.
      whole={Boolean(item.refusal)}
      date={formatMoment(item.queuedAt, zone)}
      trailing={
        item.refusal ? (
          <Chip tone="bad" label={t('common.queue.refused')} />
        ) : (
          <Chip tone="info" label={t('common.queue.pending')} />
        )
      }>
      {item.refusal ? (
        <>
          <Text ink="bad">{item.refusal}</Text>
          <Stack row wrap>
            <Button kind="outlined" label={t('common.retry')} onPress={() => retry.run(item)} />
            {keptFilesIn(item.input).length > 0 && (
              <Button
                kind="outlined"
                label={t('common.queue.withoutFiles')}
                onPress={() => retry.run(item, {withoutFiles: true})}
              />
            )}
            <Button
              kind="plain"
              danger
              label={t('common.queue.discard')}
              onPress={() => setDiscarding(item)}
            />
          </Stack>
        </>
      ) : null}
    </Row>
  );

  return (
    <ListScreen
      title={t('common.queue.title')}
      items={items}
      keyOf={item => item.id}
      renderItem={renderItem}
      empty={{
        icon: 'cloud-check-outline',
        title: t('common.queue.empty'),
        hint: t('common.queue.emptyHint'),
      }}
      footer={
        items.some(item => !item.refusal) && (
          <Button label={t('common.queue.sendNow')} busy={send.busy} onPress={send.run} />
        )
      }>
      {discarding && (
        <ConfirmSheet
          danger
          title={t('common.queue.discardTitle')}
          message={t('common.queue.discardHint')}
          confirmLabel={t('common.queue.discard')}
          onConfirm={() => discardItem(discarding)}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </ListScreen>
  );
}
