import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  MAX_REVIEWED_AT_ONCE,
  REVIEW_FLAGS,
  REVIEW_STATES,
  type FlaggedPunch,
  type ReviewFlag,
} from '@workplace/core/attendance';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {Pill} from 'components/fields/ChoiceField';
import {Opener} from 'components/fields/Opener';
import {OptionSheet} from 'components/fields/OptionSheet';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {showFailure, showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {t as words} from 'locales';
import {setReviewed, useFlagged, type FlagFilter} from 'services/statistics';
import {useMe, useZone} from 'store';
import {space} from 'theme';
import type {PeriodTabProps} from './PeriodBar';

async function mark(punches: readonly FlaggedPunch[], reviewed: boolean): Promise<void> {
  const ids = punches.map(punch => punch.id);
  try {
    await setReviewed(ids, reviewed);
    showToast(
      words(`statistics.flagged.${reviewed ? 'marked' : 'unmarked'}`, {count: ids.length}),
      {
        label: words('statistics.flagged.undo'),
        onPress: () => mark(punches, !reviewed),
      },
    );
  } catch (error) {
    showFailure(error, () => mark(punches, reviewed));
  }
}

function FlaggedRow({punch}: {punch: FlaggedPunch}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const isAdmin = useMe().role === 'admin';
  const {person, kind, at, timeZone, flags, counted, workDate, reviewed} = punch;
  return (
    <Row
      title={person.name}
      detail={punch.note}
      date={`${t(`punching.kinds.${kind}`)} · ${formatMoment(at, timeZone)}`}
      leading={<Avatar name={person.name} avatarUrl={person.avatarUrl} />}
      actions={
        isAdmin && (
          <View style={styles.action}>
            <Button
              kind="outlined"
              label={t(`statistics.flagged.${reviewed ? 'unmark' : 'mark'}`)}
              onPress={() => mark([punch], !reviewed)}
            />
          </View>
        )
      }
      onPress={() => screens.push('Day', {date: workDate, userId: person.id})}>
      <Stack row wrap gap={1}>
        {flags.map(flag => (
          <Chip
            key={flag}
            label={t(`punching.flags.${flag}`)}
            tone={flag === 'offline' ? 'neutral' : 'warn'}
          />
        ))}
        {!counted && <Chip label={t('statistics.flagged.notCounted')} tone="bad" />}
      </Stack>
      {reviewed && (
        <Text size="small" ink="muted">
          {t('statistics.flagged.reviewedBy', {
            name: reviewed.by.name,
            at: formatMoment(reviewed.at, zone),
          })}
        </Text>
      )}
    </Row>
  );
}

interface Filtering {
  filter: FlagFilter;
  onFilter(filter: FlagFilter): void;
}

function Filters({filter, onFilter}: Filtering): ReactNode {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (flag?: ReviewFlag): string =>
    t(flag ? `punching.flags.${flag}` : 'statistics.flagged.all');
  return (
    <Stack row style={styles.filters}>
      <Stack row role="radiogroup" aria-label={t('statistics.flagged.state')}>
        {REVIEW_STATES.map(review => (
          <Pill
            key={review}
            label={t(`statistics.flagged.states.${review}`)}
            selected={review === filter.review}
            onPress={() => onFilter({...filter, review})}
          />
        ))}
      </Stack>
      <Stack grow>
        <Opener
          label={t('statistics.flagged.kind')}
          shown={labelOf(filter.flag)}
          onPress={() => setChoosing(true)}
        />
      </Stack>
      {choosing && (
        <OptionSheet
          title={t('statistics.flagged.kind')}
          options={[undefined, ...REVIEW_FLAGS].map(value => ({value, label: labelOf(value)}))}
          chosen={[filter.flag]}
          onPick={flag => {
            setChoosing(false);
            onFilter({...filter, flag});
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

export function FlaggedTab({
  frame,
  range,
  periodBar,
  ...filtering
}: PeriodTabProps & Filtering): ReactNode {
  const {t} = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const {review} = filtering.filter;
  const {items, query} = useFlagged(range, filtering.filter);
  const listed = items?.slice(0, MAX_REVIEWED_AT_ONCE) ?? [];
  const markAll = useAction(() => mark(listed, true));
  return (
    <ListScreen
      {...frame}
      query={query}
      items={items?.length === 0 && query.hasNextPage ? undefined : items}
      header={
        <>
          {periodBar}
          <Filters {...filtering} />
        </>
      }
      footer={
        isAdmin &&
        review === 'open' &&
        listed.length > 1 && (
          <Button
            label={t('statistics.flagged.markAll', {count: listed.length})}
            busy={markAll.busy}
            onPress={markAll.run}
          />
        )
      }
      keyOf={punch => punch.id}
      renderItem={punch => <FlaggedRow punch={punch} />}
      empty={{
        icon: review === 'open' ? 'flag-checkered' : 'flag-outline',
        title: t(`statistics.flagged.empty.${review}`),
        hint: t(`statistics.flagged.hint.${review}`),
      }}
    />
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: space(4), paddingTop: space(1), paddingBottom: space(3)},
  action: {maxWidth: space(26), marginLeft: -space(2), paddingRight: space(3)},
});
