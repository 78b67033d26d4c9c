import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {CUSTOMER_FILTERS} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {Pill} from 'components/fields/ChoiceField';
import {SearchBox} from 'components/fields/SearchBox';
import {Stack} from 'components/Stack';
import type {CustomerView} from 'services/customers';
import {COLUMN, space} from 'theme';

interface Props {
  view: CustomerView;
  onChange(view: CustomerView): void;
  selecting: boolean;
  /** Starts or ends the choosing of several, where that is allowed. */
  onSelect?(): void;
}

export function ListControls({view, onChange, selecting, onSelect}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack gap={0} style={styles.column}>
      <Stack row gap={0}>
        <Stack grow>
          <SearchBox
            value={view.q}
            placeholder={t('customers.searchHint')}
            onChange={q => onChange({...view, q})}
          />
        </Stack>
        {onSelect && (
          <Stack style={styles.select}>
            <Button
              kind="plain"
              label={t(selecting ? 'common.cancel' : 'customers.assign.select')}
              onPress={onSelect}
            />
          </Stack>
        )}
      </Stack>
      {view.list !== 'reserve' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}>
          {CUSTOMER_FILTERS.map(filter => (
            <Pill
              key={filter}
              role="checkbox"
              label={t(`customers.filters.${filter}`)}
              selected={filter === view.filter}
              onPress={() =>
                onChange({...view, filter: filter === view.filter ? undefined : filter})
              }
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: COLUMN, alignSelf: 'center'},
  select: {marginLeft: -space(3), marginRight: space(1)},
  filters: {gap: space(2), paddingHorizontal: space(4), paddingBottom: space(2)},
});
