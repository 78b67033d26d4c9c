import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {DATE_KINDS, type ImportEntry} from '@workplace/core/attendance';
import {Pill} from 'components/fields/ChoiceField';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatList, formatMonth} from 'lib/format';
import {space} from 'theme';
import {rangeWords} from '../words';

interface Props {
  entry: ImportEntry;
  onChange(kind: ImportEntry['kind']): void;
}

export function ImportRow({entry, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const title = entry.name || t('rules.import.unnamed');
  const months = formatList(entry.closedMonths.map(formatMonth));
  return (
    <Row title={title} date={rangeWords(entry)}>
      {entry.doubt && <Text ink="muted">{t(`rules.import.doubts.${entry.doubt}`)}</Text>}
      {months ? <Text ink="muted">{t('rules.import.closed', {months})}</Text> : null}
      {entry.dates.length > 0 && (
        <Stack row wrap role="radiogroup" aria-label={title} style={styles.kinds}>
          {[...DATE_KINDS, null].map(kind => (
            <Pill
              key={kind}
              label={kind ? t(`rules.calendar.kinds.${kind}`) : t('rules.import.leaveOut')}
              selected={entry.kind === kind}
              onPress={() => onChange(kind)}
            />
          ))}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  kinds: {marginTop: space(1.5)},
});
