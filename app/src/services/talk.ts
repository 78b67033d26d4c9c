import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {talkApi, type Clip} from '@workplace/core/talk';
import {t} from 'locales';
import {useMe} from 'store';
import {fetchAll, usePages, write, type Pages} from './api/queries';
import type {Recorded} from './audio/useRecorder';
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

export const useClips = (box: Box): Pages<Clip> =>
  usePages('talk', talkApi[box], {query: {}}, {stored: true});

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
