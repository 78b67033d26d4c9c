import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CLIP_LIFE_DAYS, MAX_CLIP_SEC, type Clip} from '@workplace/core/talk';
import {VoiceRecorder} from 'components/audio/VoiceRecorder';
import {MemberField} from 'components/fields/MemberField';
import {Tabs} from 'components/Tabs';
import {ListScreen} from 'layouts/ListScreen';
import {useMembers} from 'services/members';
import {useQueued} from 'services/queue';
import {BOXES, queuedClip, sendClip, useClips, type Box} from 'services/talk';
import {useMe} from 'store';
import {ClipRow, type ClipLine} from './components/ClipRow';

const LINES: Record<Box, (clip: Clip) => ClipLine> = {
  inbox: clip => ({
    ...clip,
    person: clip.from,
    at: clip.sentAt,
    state: clip.heardAt ? null : 'new',
  }),
  sent: clip => ({
    ...clip,
    person: clip.to,
    at: clip.sentAt,
    state: clip.heardAt ? 'heard' : 'unheard',
  }),
};

/** Clips that have not reached the server, newest first. */
function useQueuedLines(): ClipLine[] {
  const {t} = useTranslation();
  const {data: members} = useMembers();
  return useQueued(queuedClip)
    .map(({id, input: {body}, queuedAt, refusal}): ClipLine => {
      const {name = t('talk.formerMember'), avatarUrl = null} =
        members?.find(member => member.userId === body.toId) ?? {};
      return {
        ...body,
        id: body.id ?? id,
        person: {id: body.toId, name, avatarUrl},
        at: queuedAt,
        state: refusal ? 'refused' : 'pending',
      };
    })
    .reverse();
}

export function Talk(): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const [box, setBox] = useState<Box>('inbox');
  const [toId, setToId] = useState<string | null>(null);
  const {items, query} = useClips(box);
  const colleagues = useMembers().data?.filter(member => member.userId !== me.id);
  const isColleague = (id: string | null): boolean =>
    Boolean(colleagues?.some(member => member.userId === id));
  const queued = useQueuedLines().filter(
    line => box === 'sent' && !items?.some(clip => clip.id === line.id),
  );
  const blocker = t(colleagues?.length === 0 ? 'talk.nobody' : 'talk.chooseFirst');
  return (
    <ListScreen
      title={t('talk.title')}
      query={query}
      top={
        <Tabs<Box>
          options={BOXES.map(value => ({value, label: t(`talk.${value}.tab`)}))}
          value={box}
          onChange={setBox}
        />
      }
      items={items || queued.length > 0 ? [...queued, ...(items ?? []).map(LINES[box])] : undefined}
      keyOf={clip => clip.id}
      renderItem={clip => (
        <ClipRow
          clip={clip}
          onReply={
            box === 'inbox' && isColleague(clip.person.id)
              ? () => setToId(clip.person.id)
              : undefined
          }
        />
      )}
      empty={{
        icon: 'radio-handheld',
        title: t(`talk.${box}.empty`),
        hint: t('talk.emptyHint', {days: CLIP_LIFE_DAYS}),
      }}
      footer={
        <>
          <MemberField
            label={t('talk.to')}
            among={member => member.userId !== me.id}
            value={toId}
            onChange={setToId}
          />
          <VoiceRecorder
            mode="hold"
            maxSec={MAX_CLIP_SEC}
            blocker={isColleague(toId) ? undefined : blocker}
            onRecorded={recorded => toId && sendClip(toId, recorded).then(() => setBox('sent'))}
          />
        </>
      }
    />
  );
}
