import {Fragment, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {colors, space} from 'theme';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Icon} from '../Icon';
import {ListCell} from '../ListCell';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import type {Option} from './field';
import {SEARCH_FROM, SearchBox} from './SearchBox';

export interface ListOption<Value> extends Option<Value> {
  detail?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  title: string;
  options: readonly ListOption<Value>[];
  chosen: readonly Value[];
  /** Shows Done, for choosing several. */
  several?: boolean;
  onPick(value: Value): void;
  onClose(): void;
}

const keyOf = ({value}: Option<unknown>): string => String(value);

/** A list to pick from, with a search once it is long. */
export function OptionSheet<Value>({
  title,
  options,
  chosen,
  several,
  onPick,
  onClose,
}: Props<Value>): ReactNode {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  // Those chosen earlier come first, or they would be lost among thousands. Rows stay put meanwhile.
  const [earlier] = useState(() => new Set(several ? chosen : []));
  const matches = useMemo(
    () =>
      options
        .filter(({label, detail}) => `${label} ${detail ?? ''}`.toLowerCase().includes(wanted))
        .sort((a, b) => Number(earlier.has(b.value)) - Number(earlier.has(a.value))),
    [options, wanted, earlier],
  );
  const long = options.length >= SEARCH_FROM;
  const rowOf = (item: ListOption<Value>): ReactElement => (
    <Row
      title={item.label}
      detail={item.detail}
      leading={item.leading}
      bold={chosen.includes(item.value)}
      trailing={
        chosen.includes(item.value) && <Icon name="check" size={24} color={colors.action} />
      }
      onPress={() => onPick(item.value)}
    />
  );
  return (
    <Sheet
      tall={long}
      title={title}
      onClose={onClose}
      footer={several && <Button label={t('common.done')} onPress={onClose} />}>
      {long ? (
        <>
          <SearchBox value={search} onChange={setSearch} />
          <FlashList
            data={matches}
            extraData={chosen}
            keyExtractor={keyOf}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{disabled: true}}
            ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} />}
            renderItem={({item}) => rowOf(item)}
          />
        </>
      ) : (
        <View style={styles.edgeToEdge}>
          {options.map(option => (
            <Fragment key={keyOf(option)}>{rowOf(option)}</Fragment>
          ))}
          {options.length === 0 && (
            <EmptyState icon="account-off-outline" title={t('common.noOptions')} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -space(4)},
});
