import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from 'components/Row';
import {ListScreen} from 'layouts/ListScreen';
import {useRules} from 'services/rules';

export function RuleList(): ReactNode {
  const {t} = useTranslation();
  const query = useRules();
  return (
    <ListScreen
      title={t('rules.title')}
      query={query}
      items={query.data?.items}
      keyOf={rule => rule.id}
      empty={{icon: 'calendar-clock', title: t('common.none')}}
      renderItem={rule => <Row title={rule.name} />}
    />
  );
}
