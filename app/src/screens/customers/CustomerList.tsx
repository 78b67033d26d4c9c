import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {CUSTOMER_LISTS, type CustomerList as List} from '@workplace/core/customers';
import {Button} from 'components/Button';
import type {EmptyStateProps} from 'components/EmptyState';
import {toggled} from 'components/fields/field';
import {Stack} from 'components/Stack';
import {Tabs} from 'components/Tabs';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {useNow} from 'lib/useNow';
import {useCustomerList, type CustomerView} from 'services/customers';
import {useMe} from 'store';
import {space} from 'theme';
import {AssignSheet} from './components/AssignSheet';
import {CustomerRow} from './components/CustomerRow';
import {ListControls} from './components/ListControls';
import {useMemberName} from './components/useMemberName';
import {useToolActions} from './tools/useToolActions';

export function CustomerList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const now = useNow();
  const nameOf = useMemberName();
  const [view, setView] = useState<CustomerView>({list: 'mine', q: '', filter: undefined});
  /** Set while an admin is choosing customers to assign. */
  const [chosen, setChosen] = useState<string[]>();
  const [assigning, setAssigning] = useState(false);
  const {list, filter} = view;
  const q = view.q.trim();
  const {items, whole, query} = useCustomerList({list, q, filter});
  const tools = useToolActions(list === 'company' ? 'company' : 'personal');
  const lists = CUSTOMER_LISTS.filter(one => one !== 'company' || me.company);

  function openList(next: List): void {
    setView({...view, list: next, filter: next === 'reserve' ? undefined : filter});
    setChosen(undefined);
  }

  const empty: EmptyStateProps =
    q || filter
      ? {icon: 'magnify', title: t('common.noMatches'), hint: t('customers.empty.searchHint')}
      : {
          icon: list === 'reserve' ? 'archive-outline' : 'card-account-phone-outline',
          title: t(`customers.empty.${list}`),
          hint: t(`customers.empty.${list}Hint`),
        };

  return (
    <ListScreen
      title={t('customers.title')}
      actions={tools.actions}
      query={query}
      top={
        <>
          <Tabs
            options={lists.map(value => ({value, label: t(`customers.lists.${value}`)}))}
            value={list}
            onChange={openList}
          />
          <ListControls
            view={view}
            onChange={setView}
            selecting={Boolean(chosen)}
            onSelect={
              list === 'company' && me.role === 'admin'
                ? () => setChosen(chosen ? undefined : [])
                : undefined
            }
          />
        </>
      }
      add={
        !chosen &&
        list !== 'reserve' && {
          label: t('customers.add'),
          onPress: () =>
            screens.navigate('CustomerForm', list === 'company' ? {scope: 'company'} : undefined),
        }
      }
      footer={
        chosen && (
          <Stack row>
            <Button
              grow
              kind="plain"
              label={t('customers.assign.selectAll')}
              onPress={() =>
                setChosen([...new Set([...chosen, ...(items ?? []).map(({id}) => id)])])
              }
            />
            <Button
              grow
              label={t('customers.assign.chosen', {count: chosen.length})}
              disabled={chosen.length === 0}
              onPress={() => setAssigning(true)}
            />
          </Stack>
        )
      }
      header={
        whole && items?.length ? (
          <Text size="small" ink="muted" style={styles.count}>
            {t('customers.count', {count: items.length})}
          </Text>
        ) : null
      }
      items={items}
      keyOf={customer => customer.id}
      empty={empty}
      renderItem={customer => (
        <CustomerRow
          customer={customer}
          now={now}
          list={list}
          filter={filter}
          owner={customer.ownerId === me.id ? undefined : nameOf(customer.ownerId)}
          selected={chosen?.includes(customer.id)}
          onPress={() =>
            chosen
              ? setChosen(toggled(chosen, customer.id))
              : screens.navigate('Customer', {id: customer.id})
          }
        />
      )}>
      {tools.sheet}
      {assigning && chosen && (
        <AssignSheet
          ids={chosen}
          onAssigned={() => setChosen(undefined)}
          onClose={() => setAssigning(false)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  count: {paddingHorizontal: space(4), paddingBottom: space(1)},
});
