import type {ReactNode} from 'react';
import {getCountries, getCountryCallingCode} from 'libphonenumber-js';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from 'components/fields/field';
import {PickerField} from 'components/fields/PickerField';

/** The country in which a phone number with no country code is read. */
export function RegionField(field: Omit<FieldProps<string>, 'label'>): ReactNode {
  const {t} = useTranslation();
  const options = getCountries().map(value => ({
    value,
    label: `${value} +${getCountryCallingCode(value)}`,
  }));
  return (
    <PickerField<string>
      label={t('settings.region')}
      hint={t('settings.regionHint')}
      options={options}
      {...field}
    />
  );
}
