import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  counts,
  reasonsAgainst,
  type Day,
  type JudgedPunch,
  type Ledger,
  type LedgerPunch,
} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {PlaceMap} from 'components/map/PlaceMap';
import {STOP_SIZE, StopMarker} from 'components/map/StopMarker';
import {Photo} from 'components/Photo';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDay, formatMoment, formatSeconds} from 'lib/format';
import {nameIn} from 'services/attendance/ledger';
import {colors, space} from 'theme';
import {punchInWords, punchPlaceInWords} from '../words';
import type {Adjustable} from './AdjustSheet';
import {PunchChips} from './PunchChips';

interface Props extends Adjustable {
  day: Day<LedgerPunch>;
  ledger: Ledger;
}

function Entry({
  day,
  ledger,
  onChange,
  judged,
}: Props & {judged: JudgedPunch<LedgerPunch>}): ReactNode {
  const {t} = useTranslation();
  const {punch, role} = judged;
  const {flags, serverTime, enteredBy, note, photoUrl} = punch.record;
  const zone = day.workDate.timeZone;
  const date = dateAt(punch.at, zone);
  const arrived = serverTime && formatMoment(serverTime, zone);
  const remarks = [
    punchPlaceInWords(judged, t),
    enteredBy &&
      t(flags.includes('correction') ? 'punching.day.approvedBy' : 'punching.day.addedBy', {
        name: nameIn(ledger, enteredBy),
        at: arrived,
      }),
    flags.includes('offline') && t('punching.day.syncedAt', {at: arrived}),
    (role === 'repeat' || role === 'setAside' || role === 'held') && t(`punching.roles.${role}`),
  ];
  return (
    <Stack grow gap={1} style={styles.entry}>
      <Stack row>
        <Stack row wrap grow>
          <Text bold size="medium" style={!counts(judged) && styles.struck}>
            {formatSeconds(punch.at, zone)}
          </Text>
          <Text size="medium">{t(`punching.kinds.${punch.kind}`)}</Text>
          {date !== day.date && <Text ink="accent">{formatDay(date)}</Text>}
        </Stack>
        {onChange && role !== 'setAside' && serverTime && (
          <View style={styles.action}>
            <Button
              kind="plain"
              label={t('punching.admin.actions.setAsidePunch')}
              onPress={() =>
                onChange({
                  kind: 'setAsidePunch',
                  target: punch.id,
                  subject: punchInWords(punch, zone, t),
                })
              }
            />
          </View>
        )}
      </Stack>
      <PunchChips judged={judged} reasons={reasonsAgainst({day, judged})} />
      {remarks.filter(Boolean).map((remark, index) => (
        <Text key={index} ink="muted">
          {remark}
        </Text>
      ))}
      {note ? (
        <Text selectable style={styles.note}>
          {note}
        </Text>
      ) : null}
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </Stack>
  );
}

/** A day's punches in order, numbered as on the map above them. */
export function Timeline({children, ...props}: Props & {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {punches, workDate} = props.day;
  const trail = punches.flatMap(({punch: {id, lat, lng}}) =>
    lat === null || lng === null ? [] : {id, lat, lng},
  );
  return (
    <Card title={t('punching.day.trail')}>
      {trail.length > 0 && <PlaceMap sites={workDate.sites} trail={trail} />}
      {punches.length === 0 && <Text ink="muted">{t('punching.day.noPunches')}</Text>}
      <View>
        {punches.map((judged, index) => {
          const number = trail.findIndex(stop => stop.id === judged.punch.id) + 1;
          return (
            <View key={judged.punch.id} style={styles.row}>
              <View style={styles.rail}>
                {number > 0 ? (
                  <StopMarker label={String(number)} />
                ) : (
                  <Icon name="pencil-circle" size={STOP_SIZE} />
                )}
                {index < punches.length - 1 && <View style={styles.line} />}
              </View>
              <Entry judged={judged} {...props} />
            </View>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space(3)},
  rail: {alignItems: 'center'},
  line: {flex: 1, width: 2, backgroundColor: colors.line},
  entry: {paddingBottom: space(4)},
  struck: {textDecorationLine: 'line-through'},
  action: {marginVertical: -space(2.5), marginRight: -space(3)},
  note: {paddingLeft: space(2), borderLeftWidth: 2, borderColor: colors.outline},
});
