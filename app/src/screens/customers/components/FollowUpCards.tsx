import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Planned} from '@workplace/core/customers';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useNow} from 'lib/useNow';
import {usePlannedFollowUps} from 'services/customers';
import {useZone} from 'store';
import {colors, space} from 'theme';
import {formatOverdue} from '../words';
import {ContactButton} from './ContactButton';
import {FollowUpSheets, type OpenSheet} from './FollowUpSheets';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;

interface Shared {
  now: number;
  onOpen(sheet: OpenSheet): void;
}

function FollowUpRow({customer, now, onOpen}: Shared & {customer: Planned}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const screens = useScreens();
  const {id, name, org, lastNote, nextFollowUpAt} = customer;
  const due = Date.parse(nextFollowUpAt) <= now;
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Tap style={styles.summary} onPress={() => screens.navigate('Customer', {id})}>
        <Avatar name={name} />
        <Stack grow gap={0.5}>
          <Text numberOfLines={1} size="medium">
            <Text bold size="medium">
              {name}
            </Text>
            {org ? <Text ink="muted">{` · ${org}`}</Text> : null}
          </Text>
          <Text ink="accent">
            {due ? formatOverdue(nextFollowUpAt, now) : formatMoment(nextFollowUpAt, zone)}
          </Text>
          {lastNote ? (
            <Text ink="muted" numberOfLines={2}>
              {lastNote}
            </Text>
          ) : null}
        </Stack>
      </Tap>
      <Stack row gap={0} style={styles.buttons}>
        <ContactButton way="call" kind="plain" customer={customer} onOpen={onOpen} />
        <Button
          grow
          kind="plain"
          icon="note-edit-outline"
          label={t('customers.log.short')}
          onPress={() => onOpen({kind: 'log', customer})}
        />
        <Button
          grow
          kind="plain"
          icon="alarm-snooze"
          label={t('customers.snooze')}
          onPress={() => onOpen({kind: 'snooze', customer})}
        />
      </Stack>
    </View>
  );
}

function FollowUpCard({
  section,
  customers,
  ...shared
}: Shared & {section: 'due' | 'later'; customers: Planned[]}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(customers.length - shown, SHOWN_PER_TAP);
  return customers.length === 0 ? null : (
    <Card
      flush
      title={t(`customers.home.${section}`)}
      aside={
        <Chip tone={section === 'due' ? 'bad' : 'neutral'} label={String(customers.length)} />
      }>
      {customers.slice(0, shown).map(customer => (
        <FollowUpRow key={customer.id} customer={customer} {...shared} />
      ))}
      {more > 0 && (
        <Button
          kind="plain"
          label={t('customers.home.more', {count: more})}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Card>
  );
}

/** For Home: the follow-ups that are due, longest overdue first, then the rest of today's. */
export function FollowUpCards(): ReactNode {
  const now = useNow();
  const zone = useZone();
  const planned = usePlannedFollowUps();
  const [sheet, setSheet] = useState<OpenSheet>();
  const today = dateAt(now, zone);
  const due = planned.filter(customer => Date.parse(customer.nextFollowUpAt) <= now);
  const later = planned
    .slice(due.length)
    .filter(customer => dateAt(Date.parse(customer.nextFollowUpAt), zone) === today);
  return (
    <>
      <FollowUpCard section="due" customers={due} now={now} onOpen={setSheet} />
      <FollowUpCard section="later" customers={later} now={now} onOpen={setSheet} />
      {sheet && (
        <FollowUpSheets
          {...sheet}
          customer={planned.find(({id}) => id === sheet.customer.id) ?? sheet.customer}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(4),
    paddingTop: space(3),
    paddingBottom: space(1),
  },
  buttons: {paddingHorizontal: space(1), paddingBottom: space(1)},
});
