import {useEffect} from 'react';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {clipExpiry, talkApi, type Clip} from '@workplace/core/talk';
import {HOUR} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {t} from 'locales';
import {useMe} from 'store';
import {fetchAll, usePages, write, type Pages} from './api/queries';
import type {Recorded} from './audio/useRecorder';
import {sweepClips} from './clipExpiry';
import {enqueue, type QueuedKind} from './queue';

export const BOXES = ['inbox', 'sent'] as const;
export type Box = (typeof BOXES)[number];

export const queuedClip: QueuedKind<typeof talkApi.send> = {
  name: 'talk.clip',
  route: talkApi.send,
  topic: 'talk',
  describe: ({body}) => t('talk.queued', {seconds: body.durationSec}),
};

export const sendClip = (toId: string, {kept, durationSec}: Recorded): Promise<void> =>
  enqueue(queuedClip, {body: {id: uuid(), toId, audioUrl: kept, durationSec}});

/** Without the expired ones, which a list kept on the device may still hold. */
export function useClips(box: Box): Pages<Clip> {
  const enabled = useMe().company !== null;
  const now = useNow();
  const {items, query} = usePages('talk', talkApi[box], {query: {}}, {stored: true, enabled});
  return {items: items?.filter(clip => clipExpiry(clip) > now), query};
}

/** Keeps both boxes on the device, and deletes each downloaded clip when its days are over. */
export function useClipSweeping(): void {
  const now = useNow(HOUR);
  const inbox = useClips('inbox').query.data;
  const sent = useClips('sent').query.data;
  useEffect(() => {
    const pages = [...(inbox?.pages ?? []), ...(sent?.pages ?? [])];
    sweepClips(
      pages.flatMap(page => page.items),
      now,
    );
  }, [inbox, sent, now]);
}

export function useUnheardClips(): UseQueryResult<Clip[]> {
  const {company} = useMe();
  return useQuery({
    queryKey: ['talk', 'unheard'],
    queryFn: () => fetchAll(talkApi.inbox, {query: {only: 'unheard'}}),
    enabled: company !== null,
  });
}

export const useUnheardCount = (): number => useUnheardClips().data?.length ?? 0;

/** If the server cannot be told, the clip just stays new. */
export function markHeard(id: string): void {
  write('talk', talkApi.markHeard, {params: {id}}).catch(() => {});
}
