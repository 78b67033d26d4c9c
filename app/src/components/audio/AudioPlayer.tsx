import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {SECOND} from '@workplace/core/time';
import {Failure} from 'lib/failure';
import {showFailure, showToast} from 'lib/toast';
import {play, seek, setPaused, stop, usePlayback} from 'services/audio/channel';
import {colors, radius, space} from 'theme';
import {Slider} from '../fields/Slider';
import {Icon} from '../Icon';
import {Stack} from '../Stack';
import {Tap} from '../Tap';
import {Text} from '../Text';
import {formatClock} from './clock';

interface Props {
  /** A media URL or a kept file. */
  url: string;
  /** What a screen reader calls it, such as "clip from Ann". */
  name: string;
  /** Shown until the file itself tells. */
  durationSec?: number;
  /** Runs when it has played to its end. */
  onEnd?(): void;
}

/** Play, pause and seek. The file is fetched at the first play. */
export function AudioPlayer({url, name, durationSec, onEnd}: Props): ReactNode {
  const {t} = useTranslation();
  const playback = usePlayback(url);
  const started = useRef('');
  // What was started here would have no pause button once this is gone.
  useEffect(() => () => stop(started.current), []);

  function toggle(): void {
    if (playback?.status === 'loading') {
      stop(url);
      return;
    }
    started.current = url;
    (playback ? setPaused(playback.status === 'playing') : play(url, onEnd)).catch(error =>
      error instanceof Failure ? showFailure(error, toggle) : showToast(t('talk.audio.cannotPlay')),
    );
  }

  const sounding = playback !== null && playback.status !== 'paused';
  const positionSec = Math.floor((playback?.positionMs ?? 0) / SECOND);
  const knownSec = Math.round((playback?.durationMs ?? 0) / SECOND);
  const lengthSec = durationSec ?? knownSec;
  const times = [playback && formatClock(positionSec), lengthSec > 0 && formatClock(lengthSec)];
  return (
    <Stack row gap={3}>
      <Tap
        aria-label={t(sounding ? 'talk.audio.pause' : 'talk.audio.play', {name})}
        onPress={toggle}
        style={styles.button}>
        {playback?.status === 'loading' ? (
          <ActivityIndicator size={20} aria-hidden />
        ) : (
          <Icon name={sounding ? 'pause' : 'play'} size={28} color={colors.tones.good.ink} />
        )}
      </Tap>
      <Stack grow>
        {knownSec > 0 ? (
          <Slider
            label={t('talk.audio.position')}
            min={0}
            max={knownSec}
            value={positionSec}
            onChange={seconds =>
              seconds !== positionSec && seek(seconds * SECOND).catch(showFailure)
            }
          />
        ) : (
          <View style={styles.track} />
        )}
      </Stack>
      <Text ink="muted">{times.filter(Boolean).join(' / ') || t('talk.audio.listen')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tones.good.ground,
  },
  track: {height: space(1), borderRadius: radius.round, backgroundColor: colors.line},
});
