import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {REVIEW_FLAGS, type FlaggedPunch, type ReviewFlag} from '@workplace/core/attendance';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Pill} from 'components/fields/ChoiceField';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {ListScreen} from 'layouts/ListScreen';
import {formatList, formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useFlagged} from 'services/statistics';
import {space} from 'theme';
import type {PeriodTabProps} from './PeriodBar';

function FlaggedRow({punch}: {punch: FlaggedPunch}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {person, kind, at, timeZone, flags, counted, workDate} = punch;
  return (
    <Row
      title={person.name}
      detail={punch.note}
      date={formatList([t(`punching.kinds.${kind}`), formatMoment(at, timeZone)])}
      leading={<Avatar name={person.name} avatarUrl={person.avatarUrl} />}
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
    </Row>
  );
}

interface Props extends PeriodTabProps {
  flag: ReviewFlag | undefined;
  onFlag(flag: ReviewFlag | undefined): void;
}

export function FlaggedTab({frame, range, periodBar, flag, onFlag}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <ListScreen
      {...frame}
      {...useFlagged(range, flag)}
      header={
        <>
          {periodBar}
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Stack
              row
              role="radiogroup"
              aria-label={t('statistics.flagged.kind')}
              style={styles.flags}>
              {[undefined, ...REVIEW_FLAGS].map(one => (
                <Pill
                  key={one ?? 'all'}
                  label={t(one ? `punching.flags.${one}` : 'statistics.flagged.all')}
                  selected={one === flag}
                  onPress={() => onFlag(one)}
                />
              ))}
            </Stack>
          </ScrollView>
        </>
      }
      keyOf={punch => punch.id}
      renderItem={punch => <FlaggedRow punch={punch} />}
      empty={{
        icon: 'flag-outline',
        title: t('statistics.flagged.empty'),
        hint: t('statistics.flagged.hint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  flags: {paddingHorizontal: space(4), paddingTop: space(1), paddingBottom: space(3)},
});
