import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  judgePunch,
  reasonsAgainst,
  type LedgerPunch,
  type Verdict,
} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {Notice} from 'components/Notice';
import {Photo} from 'components/Photo';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDay, formatDuration, formatSeconds} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {queuedPunch} from 'services/attendance/ledger';
import {useToday} from 'services/attendance/today';
import {useQueued} from 'services/queue';
import {colors, radius, space} from 'theme';
import {PunchChips} from './components/PunchChips';
import {RefusedPunches} from './components/PunchNotices';
import {useArmed} from './useArmed';
import {punchPlaceInWords, punctualityInWords, reasonInWords} from './words';

function Receipt({verdict, known}: {verdict: Verdict<LedgerPunch>; known: boolean}): ReactNode {
  const {t} = useTranslation();
  const {day, judged} = verdict;
  const {kind, at, record} = judged.punch;
  const zone = day.workDate.timeZone;
  const sentences = known
    ? [
        punctualityInWords(day, judged, t),
        ...reasonsAgainst(verdict).map(reason => reasonInWords(day, reason, t)),
      ]
    : [t('punching.done.unjudged')];
  const pending = record.syncState === 'pending';
  return (
    <>
      <Card>
        <Stack style={styles.head}>
          <View style={styles.tick}>
            <Icon name="check" size={40} color={colors.onAction} />
          </View>
          <Text role="heading" aria-live="polite" bold size="title" ink="action">
            {t(`punching.done.${kind}`)}
          </Text>
          <Text bold size="figure">
            {formatSeconds(at, zone)}
          </Text>
          <Text ink="accent">{formatDay(dateAt(at, zone))}</Text>
          <PunchChips centered judged={judged} reasons={known ? reasonsAgainst(verdict) : []} />
          {sentences.filter(Boolean).map(sentence => (
            <Text key={sentence} centered size="medium">
              {sentence}
            </Text>
          ))}
        </Stack>
      </Card>
      <Notice
        tone={pending ? 'info' : 'good'}
        icon={pending ? 'cloud-upload-outline' : 'cloud-check-outline'}
        text={t(pending ? 'punching.done.pending' : 'punching.done.synced')}
      />
      <Card>
        {known && kind === 'out' && (
          <Detail label={t('punching.figures.workedMin')} value={formatDuration(day.workedMin)} />
        )}
        <Detail label={t('punching.place.label')} value={punchPlaceInWords(judged, t)} />
        <Detail label={t('punching.done.note')} value={record.note} />
        {record.photoUrl ? <Photo url={record.photoUrl} /> : null}
      </Card>
    </>
  );
}

/** The punch that was just made, with its verdict. It follows the punch on its way to the server. */
export function Punched({navigation, route}: ScreenProps<'Punched'>): ReactNode {
  const {t} = useTranslation();
  const {id} = route.params;
  const {book, known, now, query} = useToday();
  const armed = useArmed();
  const refused = useQueued(queuedPunch).some(item => item.refusal && item.input.body.id === id);
  const punch = book.facts.punches.find(one => one.id === id);
  const verdict = punch && judgePunch(book.rulebook, book.facts, punch, now);

  function content(): ReactNode {
    if (verdict) {
      return <Receipt verdict={verdict} known={known} />;
    }
    if (refused) {
      return <RefusedPunches />;
    }
    return known && !query.isFetching ? (
      <EmptyState icon="clock-remove-outline" title={t('punching.done.missing')} />
    ) : undefined;
  }

  return (
    <Screen
      title={t('punching.title')}
      query={query}
      footer={
        <>
          {verdict && known && (
            <Button
              kind="outlined"
              label={t('punching.seeDay')}
              disabled={!armed}
              onPress={() => navigation.replace('Day', {date: verdict.day.date})}
            />
          )}
          <Button label={t('common.done')} disabled={!armed} onPress={navigation.goBack} />
        </>
      }>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: {alignItems: 'center', paddingVertical: space(2)},
  tick: {padding: space(3), borderRadius: radius.round, backgroundColor: colors.action},
});
