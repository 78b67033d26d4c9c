import {useMemo, type ReactNode} from 'react';
import moment from 'moment-timezone';
import {useTranslation} from 'react-i18next';
import {formatTime} from 'lib/format';
import type {FieldProps} from './field';
import {PickerField} from './PickerField';

/** One name for each place, without the database's old aliases. */
const placeZones = (): string[] =>
  moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));

export function TimeZoneField(field: Omit<FieldProps<string>, 'label'>): ReactNode {
  const {t} = useTranslation();
  const options = useMemo(
    () =>
      [...new Set([field.value ?? 'UTC', 'UTC', ...placeZones().sort()])].map(zone => ({
        value: zone,
        label: zone.replace(/_/g, ' '),
        // Working out 400 zones' times would hold the form up; a row asks only when it is drawn or searched.
        get detail(): string {
          return formatTime(Date.now(), zone);
        },
      })),
    [field.value],
  );
  return <PickerField label={t('common.timeZone')} options={options} {...field} />;
}
