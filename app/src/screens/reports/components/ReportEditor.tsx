import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_SECTIONS, reportsApi, type Report, type ReportPeriod} from '@workplace/core/reports';
import type {Fetching} from 'components/Awaiting';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {MembersField} from 'components/fields/MemberField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {useMembers} from 'services/members';
import {saveReport} from 'services/reports';
import {useMe} from 'store';

interface Props {
  period: ReportPeriod;
  /** The report that the server has for the period. */
  sent: Report | null | undefined;
  query: Fetching;
  /** Stands above the fields. */
  children: ReactNode;
}

export function ReportEditor({period, sent, query, children}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const members = useMembers().data;
  const form = useForm(reportsApi.save.body, {
    initial: {
      ...period,
      done: sent?.done ?? '',
      plan: sent?.plan ?? '',
      issues: sent?.issues ?? '',
      recipientIds: sent?.recipientIds ?? (me.superiorId ? [me.superiorId] : []),
      revision: sent?.revision ?? 0,
    },
    draft: `report ${me.company?.id} ${period.type} ${period.periodStart}`,
    async onSubmit(values, id) {
      // A draft may name someone who has left since, and whom the picker no longer offers to remove.
      const recipientIds = values.recipientIds?.filter(
        userId => members?.some(member => member.userId === userId) ?? true,
      );
      await saveReport({...values, id, recipientIds, revision: sent?.revision ?? values.revision});
      showToast(t(sent ? 'common.saved' : 'reports.sentToast'));
      screens.goBack();
    },
  });
  const outdated = sent && form.values.revision !== sent.revision;
  const action = outdated ? 'reports.replace' : sent ? 'reports.saveChanges' : 'reports.send';
  return (
    <Screen
      title={t(sent ? 'reports.edit' : 'reports.new')}
      query={query}
      footer={<Button label={t(action)} busy={form.busy} onPress={form.submit} />}>
      {children}
      {outdated ? (
        <Notice
          tone="warn"
          text={t('reports.outdated')}
          action={{
            label: t('reports.viewSent'),
            onPress: () => screens.push('Report', {id: sent.id}),
          }}
        />
      ) : (
        sent && <Notice text={t('reports.editing')} />
      )}
      <Card>
        {REPORT_SECTIONS.map(name => (
          <TextField
            key={name}
            multiline
            label={t(`reports.sections.${name}`)}
            {...form.field(name)}
          />
        ))}
        <MembersField
          label={t('reports.recipients')}
          hint={t('reports.recipientsHint')}
          among={member => member.userId !== me.id}
          {...form.field('recipientIds')}
        />
      </Card>
      {outdated && (
        <Button
          kind="plain"
          danger
          label={t('reports.discardDraft')}
          onPress={() => form.reset()}
        />
      )}
    </Screen>
  );
}
