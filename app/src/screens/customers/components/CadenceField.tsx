import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CADENCE_UNITS, type Cadence} from '@workplace/core/customers';
import {ChoiceField} from 'components/fields/ChoiceField';
import type {Binding} from 'components/fields/useForm';
import {TextField} from 'components/fields/TextField';
import {formatCadence} from '../words';

export function CadenceField({
  value,
  onChange,
  error,
}: Binding<Cadence | null | undefined>): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ChoiceField<Cadence['unit'] | 'none'>
        label={t('customers.cadence.label')}
        options={(['none', ...CADENCE_UNITS] as const).map(unit => ({
          value: unit,
          label: t(`customers.cadence.units.${unit}`),
        }))}
        value={value?.unit ?? 'none'}
        onChange={unit => onChange(unit === 'none' ? null : {every: value?.every || 1, unit})}
      />
      {value && (
        <TextField
          label={t(`customers.cadence.count.${value.unit}`)}
          hint={
            value.every ? t('customers.cadence.summary', {every: formatCadence(value)}) : undefined
          }
          error={error}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={value.every ? String(value.every) : ''}
          onChange={typed => onChange({...value, every: Number(typed.replace(/\D/g, ''))})}
        />
      )}
    </>
  );
}
