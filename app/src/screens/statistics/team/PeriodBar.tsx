import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {dateRange} from '@workplace/core';
import type {DateRange} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Pill} from 'components/fields/ChoiceField';
import {DateField} from 'components/fields/DateField';
import {useForm} from 'components/fields/useForm';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import type {FrameProps} from 'layouts/Frame';
import {space} from 'theme';
import {
  focusOf,
  formatRange,
  PERIOD_UNITS,
  periodAround,
  stepPeriod,
  useToday,
  type Period,
} from '../period';

/** What a tab that covers a period is given. */
export interface PeriodTabProps {
  frame: FrameProps;
  range: DateRange;
  periodBar: ReactElement;
}

interface Props {
  period: Period;
  onChange(range: DateRange): void;
}

function RangeSheet({period, onChange, onClose}: Props & {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const form = useForm(dateRange, {
    initial: {from: period.from, to: period.to},
    async onSubmit(range) {
      onClose();
      onChange(range);
    },
  });
  return (
    <Sheet
      title={t('statistics.period.choose')}
      onClose={onClose}
      footer={<Button label={t('statistics.period.show')} onPress={form.submit} />}>
      <DateField label={t('common.export.from')} {...form.field('from')} />
      <DateField label={t('common.export.to')} {...form.field('to')} />
    </Sheet>
  );
}

export function PeriodBar({period, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  return (
    <Stack row wrap gap={1} style={styles.bar}>
      <Stack row role="radiogroup" aria-label={t('statistics.period.label')}>
        {PERIOD_UNITS.map(unit => (
          <Pill
            key={unit}
            label={t(`statistics.period.${unit}`)}
            selected={unit === period.unit}
            onPress={() =>
              unit === 'range'
                ? setChoosing(true)
                : onChange(periodAround(unit, focusOf(period, today)))
            }
          />
        ))}
      </Stack>
      <Stack style={styles.switcher}>
        <PeriodSwitcher
          label={formatRange(period)}
          onStep={step => onChange(stepPeriod(period, step))}
        />
      </Stack>
      {choosing && (
        <RangeSheet period={period} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'center', columnGap: space(6), paddingTop: space(3)},
  switcher: {maxWidth: '100%'},
});
