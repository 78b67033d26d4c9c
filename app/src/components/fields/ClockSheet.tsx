import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from 'theme';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Pill} from './ChoiceField';
import {FieldFrame} from './FieldFrame';

const counted = (length: number, step: number): string[] =>
  Array.from({length}, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = counted(24, 1);
const MINUTES = counted(12, 5);

interface DialProps {
  label: string;
  numbers: readonly string[];
  chosen: string;
  onPick(number: string): void;
}

function Dial({label, numbers, chosen, onPick}: DialProps): ReactNode {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.dial}>
        {numbers.map(number => (
          <View key={number} style={styles.cell}>
            <Pill label={number} selected={number === chosen} onPress={() => onPick(number)} />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

interface Props {
  title: string;
  /** `HH:mm` */
  time: string;
  onChange(time: string): void;
  onClose(): void;
}

/** A 24-hour clock for the browser, whose own picker follows the system's habit instead. */
export function ClockSheet({title, time, onChange, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const [hour = '', minute = ''] = time.split(':');
  const accept = (): void => {
    onChange(time);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={accept} />}>
      <Text bold centered size="figure">
        {time}
      </Text>
      <Dial
        label={t('common.clock.hour')}
        numbers={HOURS}
        chosen={hour}
        onPick={next => onChange(`${next}:${minute}`)}
      />
      <Dial
        label={t('common.clock.minute')}
        numbers={MINUTES}
        chosen={minute}
        onPick={next => onChange(`${hour}:${next}`)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dial: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space(0.5)},
  cell: {width: '16.66%', paddingHorizontal: space(0.5)},
});
