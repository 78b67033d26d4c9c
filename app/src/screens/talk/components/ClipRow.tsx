import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Person} from '@workplace/core/companies';
import {AudioPlayer} from 'components/audio/AudioPlayer';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment, type Instant} from 'lib/format';
import {markHeard} from 'services/talk';
import {useZone} from 'store';
import {colors, space, type Tone} from 'theme';

const TONES = {
  new: 'warn',
  heard: 'good',
  unheard: 'neutral',
  pending: 'info',
  refused: 'bad',
} satisfies Record<string, Tone>;

/** A clip on the server, or one that still waits in the send queue. */
export interface ClipLine {
  id: string;
  /** The other person. */
  person: Person;
  audioUrl: string;
  durationSec: number;
  at: Instant;
  state: keyof typeof TONES | null;
}

interface Props {
  clip: ClipLine;
  onReply?(): void;
}

export function ClipRow({clip, onReply}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {name} = clip.person;
  return (
    <Stack style={styles.row}>
      <Stack row gap={3}>
        <Avatar {...clip.person} size={44} />
        <Stack grow gap={0.5}>
          <Text bold={clip.state === 'new'} size="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text ink="accent">{formatMoment(clip.at, zone)}</Text>
        </Stack>
        {clip.state && <Chip tone={TONES[clip.state]} label={t(`talk.states.${clip.state}`)} />}
        {onReply && <IconButton icon="reply" label={t('talk.reply', {name})} onPress={onReply} />}
      </Stack>
      <AudioPlayer
        url={clip.audioUrl}
        name={t('talk.clipOf', {name})}
        durationSec={clip.durationSec}
        onEnd={() => clip.state === 'new' && markHeard(clip.id)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space(4),
    paddingVertical: space(3),
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
