import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RULE_PRESET_NAMES, RULE_PRESETS} from '@workplace/core/attendance';
import {addDays} from '@workplace/core/time';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {useRules} from 'services/rules';
import {useMe} from 'store';
import {WithRule} from './components/WithRule';
import {draftOf} from './editor/draft';
import {Editor} from './editor/Editor';
import {todayFor, versionOn} from './words';

export function NewRule({route}: ScreenProps<'NewRule'>): ReactNode {
  const {t} = useTranslation();
  const query = useRules();
  const timeZone = useMe().company?.timeZone ?? 'UTC';
  const preset = RULE_PRESET_NAMES.find(one => one === route.params?.preset) ?? 'office';
  if (!query.data) {
    return <Screen title={t('rules.editor.new')} query={query} />;
  }
  const name = t(`rules.presets.${preset}.name`);
  const fields = {...RULE_PRESETS[preset], name, timeZone, effectiveFrom: todayFor({timeZone})};
  return (
    <Editor rules={query.data.items} initial={draftOf(fields, [])} draft={`rule:new:${preset}`} />
  );
}

export function ChangeRule({route}: ScreenProps<'ChangeRule'>): ReactNode {
  return (
    <WithRule ruleId={route.params.ruleId}>
      {({rule, rules}) => {
        const named = rule.versions.find(version => version.id === route.params.versionId);
        const tomorrow = addDays(todayFor(rule), 1);
        const base = named ?? versionOn(rule, tomorrow);
        // Changing a version that has not begun replaces it, so it keeps its date.
        const effectiveFrom = named || base.effectiveFrom > tomorrow ? base.effectiveFrom : null;
        return (
          <Editor
            rule={rule}
            rules={rules}
            initial={{...draftOf(base, rule.memberIds), effectiveFrom}}
            draft={`rule:${base.id}`}
          />
        );
      }}
    </WithRule>
  );
}
