import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RuleDetail, RulePreview} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useForm} from 'components/fields/useForm';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDay} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {previewRule, saveRule} from 'services/rules';
import {useNames} from '../useNames';
import {changesBetween, memberChanges, summaryOf, versionOn} from '../words';
import {AdvancedCard} from './AdvancedCard';
import {draftSchema, inputOf, without, type RuleDraft} from './draft';
import {HoursCard} from './HoursFields';
import {Impact} from './Impact';
import {ScopeCard, TimingNotices} from './ScopeCard';
import {SitesCard} from './SitesCard';

interface Props {
  rule?: RuleDetail;
  rules: readonly RuleDetail[];
  initial: RuleDraft;
  draft: string;
}

export function Editor({rules, ...props}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const namesOf = useNames();
  // The admin's changes are measured against what they opened, whatever arrives meanwhile.
  const [{rule, initial, draft}] = useState(props);
  const isDefault = rule?.isDefault ?? !rules.some(other => other.isDefault);
  const subject = {rule, isDefault};
  const schema = draftSchema(subject);
  const [preview, setPreview] = useState<RulePreview | null>(null);
  const [discarding, setDiscarding] = useState(false);

  const form = useForm(schema, {
    initial,
    draft,
    async onSubmit(body, id) {
      const saved = await saveRule(rule?.id, {...body, id});
      showToast(t('rules.editor.saved', {date: formatDay(body.effectiveFrom)}));
      return rule ? screens.goBack() : screens.replace('Rule', {ruleId: saved.id});
    },
  });
  const input = inputOf(form.values, subject);

  const review = useAction(async () => {
    const body = schema.safeParse(form.values).data;
    const found = body && (await previewRule(rule?.id, body));
    // A new company has nothing to look back on. With faults in the form, submitting only marks them.
    const worthSeeing = found && (found.anyPunches || rule || !isDefault);
    return worthSeeing ? setPreview(found) : form.submit();
  });

  const [known, chosen] = [rule?.memberIds ?? [], form.values.memberIds];
  const changes = [
    ...(rule ? changesBetween(versionOn(rule, input.effectiveFrom), input) : [summaryOf(input)]),
    ...memberChanges(namesOf(without(chosen, known)), namesOf(without(known, chosen))),
  ];

  const scope = <ScopeCard form={form} input={input} rules={rules} {...subject} />;

  return (
    <Screen
      title={t(rule ? 'rules.change' : 'rules.editor.new')}
      actions={[
        {icon: 'restore', label: t('rules.editor.discard'), onPress: () => setDiscarding(true)},
      ]}
      footer={
        <Button
          label={t(!rule && isDefault ? 'rules.editor.save' : 'rules.editor.review')}
          busy={review.busy || form.busy}
          onPress={review.run}
        />
      }>
      {!isDefault && scope}
      <HoursCard form={form} />
      <SitesCard form={form} />
      {isDefault && scope}
      <AdvancedCard form={form} input={input} />
      {preview && (
        <ConfirmSheet
          title={t('rules.preview.title', {date: formatDay(input.effectiveFrom)})}
          confirmLabel={t('rules.editor.save')}
          onConfirm={form.submit}
          onClose={() => setPreview(null)}>
          <Stack gap={1}>
            {(changes.length > 0 ? changes : [t('rules.history.same')]).map(line => (
              <Text key={line} size="medium">
                {line}
              </Text>
            ))}
          </Stack>
          <TimingNotices rule={rule} input={input} />
          <Impact preview={preview} />
        </ConfirmSheet>
      )}
      {discarding && (
        <ConfirmSheet
          danger
          title={t('rules.editor.discardTitle')}
          confirmLabel={t('rules.editor.discard')}
          onConfirm={() => form.reset()}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
