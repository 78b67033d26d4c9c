import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QUICK_CHOICES, quickTime, type QuickChoice} from '@workplace/core/customers';
import {Pill} from 'components/fields/ChoiceField';
import type {FieldProps} from 'components/fields/field';
import {FieldFrame} from 'components/fields/FieldFrame';
import {MomentField} from 'components/fields/MomentField';
import {Stack} from 'components/Stack';
import {useZone} from 'store';

type Props = FieldProps<string | null> & {
  /** Takes a quick choice as the final answer, in place of `onChange`. */
  onQuick?(time: string): void;
};

/** Quick choices, and a picker to the minute. Tapping what is chosen takes it back. */
export function NextTimeField({value, onChange, onQuick = onChange, ...frame}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const [quick, setQuick] = useState<QuickChoice>();
  const picking = Boolean(value) && !quick;
  const timeOf = (choice: QuickChoice): string => quickTime(choice, Date.now(), zone);

  function choose(choice: QuickChoice): void {
    setQuick(choice);
    return value && choice === quick ? onChange(null) : onQuick(timeOf(choice));
  }

  function togglePicker(): void {
    setQuick(undefined);
    onChange(picking ? null : (value ?? timeOf('tomorrowMorning')));
  }

  return (
    <FieldFrame {...frame}>
      <Stack>
        <Stack row wrap role="radiogroup" aria-label={frame.label}>
          {QUICK_CHOICES.map(choice => (
            <Pill
              key={choice}
              label={t(`customers.quick.${choice}`)}
              selected={Boolean(value) && choice === quick}
              onPress={() => choose(choice)}
            />
          ))}
          <Pill label={t('customers.quick.pick')} selected={picking} onPress={togglePicker} />
        </Stack>
        {picking && (
          <MomentField
            label={t('customers.next.exact')}
            zone={zone}
            value={value}
            onChange={onChange}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
