import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Method} from '@workplace/core/customers';
import {Awaiting} from 'components/Awaiting';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useCustomerLog, type LogEntry} from 'services/customers';
import {useZone} from 'store';
import {colors, radius, space} from 'theme';

const ICONS: Record<Method, IconName> = {
  call: 'phone-outline',
  visit: 'map-marker-outline',
  message: 'message-outline',
  other: 'note-text-outline',
};

function Entry({entry, isLast}: {entry: LogEntry; isLast: boolean}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={styles.dot}>
          <Icon name={ICONS[entry.method]} size={18} color={colors.tones.warn.ink} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow gap={0.5} style={!isLast && styles.spaced}>
        <Text bold>{`${t(`customers.methods.${entry.method}`)} · ${entry.author.name}`}</Text>
        <Stack row wrap>
          <Text ink="accent">{formatMoment(entry.at, zone)}</Text>
          {entry.pending && <Chip tone="info" label={t('common.queue.pending')} />}
        </Stack>
        {entry.text ? (
          <Text size="medium" selectable>
            {entry.text}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

export function Timeline({customerId}: {customerId: string}): ReactNode {
  const {t} = useTranslation();
  const {entries, awaited, showEarlier} = useCustomerLog(customerId);
  return (
    <Card title={t('customers.log.timeline')}>
      {entries.length === 0 && !awaited ? (
        <Text ink="muted">{t('customers.log.empty')}</Text>
      ) : (
        <View>
          {entries.map((entry, index) => (
            <Entry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
          ))}
        </View>
      )}
      {awaited && <Awaiting query={awaited} />}
      {showEarlier && (
        <Button kind="plain" label={t('customers.log.earlier')} onPress={showEarlier} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', gap: space(3)},
  rail: {alignItems: 'center'},
  dot: {padding: space(2), borderRadius: radius.round, backgroundColor: colors.tones.warn.ground},
  line: {flex: 1, width: 2, backgroundColor: colors.line},
  spaced: {paddingBottom: space(4)},
});
