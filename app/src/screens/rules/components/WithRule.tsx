import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RuleDetail} from '@workplace/core/attendance';
import type {Fetching} from 'components/Awaiting';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'layouts/Screen';
import {useRules} from 'services/rules';

export interface RuleProps {
  rule: RuleDetail;
  /** All of the company's rules. */
  rules: RuleDetail[];
  query: Fetching;
}

interface Props {
  ruleId: string;
  children(found: RuleProps): ReactNode;
}

/** Draws a screen once its rule is known, and the loading, error and missing states until then. */
export function WithRule({ruleId, children}: Props): ReactNode {
  const {t} = useTranslation();
  const query = useRules();
  const rules = query.data?.items;
  const rule = rules?.find(one => one.id === ruleId);
  if (rules && rule) {
    return children({rule, rules, query});
  }
  const missing = rules && !query.isFetching && !query.error;
  return (
    <Screen title={t('rules.title')} query={query}>
      {missing ? <EmptyState icon="calendar-question" title={t('rules.gone')} /> : undefined}
    </Screen>
  );
}
