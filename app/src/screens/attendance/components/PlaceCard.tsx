import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {POOR_ACCURACY_M, type Verdict} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {PlaceMap} from 'components/map/PlaceMap';
import {Notice} from 'components/Notice';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDistance} from 'lib/distance';
import {openAppSettings} from 'services/device/permissions';
import type {Watched} from 'services/position';
import {colors} from 'theme';
import {isFenced, placeInWords} from '../words';

/** What stands between the person and a good position, and what to do about it. */
export function PositionNotice({position}: {position: Watched}): ReactNode {
  const {t} = useTranslation();
  const {fix, problem, searching} = position;
  const retry = {label: t('common.retry'), busy: searching, onPress: position.retry};
  if (problem === 'denied') {
    return (
      <Notice
        tone="bad"
        icon="map-marker-off-outline"
        text={t(openAppSettings ? 'punching.place.needed' : 'punching.place.neededInBrowser')}
        action={
          openAppSettings ? {label: t('common.openSettings'), onPress: openAppSettings} : retry
        }
      />
    );
  }
  if (problem) {
    return <Notice tone="warn" text={t('punching.place.unknown')} action={retry} />;
  }
  return (
    fix &&
    fix.accuracyM > POOR_ACCURACY_M && (
      <Notice
        tone="warn"
        text={t('punching.place.poor', {distance: formatDistance(fix.accuracyM)})}
        action={retry}
      />
    )
  );
}

interface Props {
  position: Watched;
  /** On a punch at that position. */
  verdict: Verdict;
  ruleKnown: boolean;
}

export function PlaceCard({position: {fix, problem}, verdict, ruleKnown}: Props): ReactNode {
  const {t} = useTranslation();
  const {day, judged} = verdict;
  const where = judged.nearest
    ? placeInWords(judged.nearest, isFenced(judged), t)
    : t(ruleKnown ? 'punching.place.anywhere' : 'punching.place.found');
  return (
    <Card>
      <PlaceMap sites={day.workDate.sites} position={fix} />
      {fix ? (
        <Stack row>
          <Icon name="crosshairs-gps" color={colors.tones.info.ink} />
          <Stack grow gap={0}>
            <Text bold>{where}</Text>
            <Text size="small" ink="muted">
              {t('punching.place.accuracy', {distance: formatDistance(fix.accuracyM)})}
            </Text>
          </Stack>
        </Stack>
      ) : (
        !problem && (
          <Stack row>
            <ActivityIndicator size={18} aria-hidden />
            <Text ink="muted">{t('punching.place.searching')}</Text>
          </Stack>
        )
      )}
    </Card>
  );
}
