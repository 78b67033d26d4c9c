import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@workplace/core/tasks';
import {dateAt} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {MemberField} from 'components/fields/MemberField';
import {MomentField} from 'components/fields/MomentField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {createTask} from 'services/tasks';
import {useZone} from 'store';
import {proposedDue} from './proposedDue';

export function NewTask(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const form = useForm(tasksApi.create.body, {
    initial: {dueAt: proposedDue(zone)},
    draft: 'task',
    async onSubmit(task, id) {
      await createTask({...task, id});
      screens.replace('Task', {id});
    },
  });
  const assignee = form.field('assigneeId');
  return (
    <Screen
      title={t('tasks.add')}
      footer={<Button label={t('tasks.assign')} busy={form.busy} onPress={form.submit} />}>
      <Card>
        <TextField label={t('tasks.fields.title')} {...form.field('title')} />
        <TextField multiline label={t('tasks.fields.detail')} {...form.field('detail')} />
        <MemberField
          label={t('tasks.fields.assignee')}
          {...assignee}
          onChange={userId => assignee.onChange(userId ?? '')}
        />
        <MomentField
          label={t('tasks.fields.dueAt')}
          zone={zone}
          earliest={dateAt(Date.now(), zone)}
          {...form.field('dueAt')}
        />
      </Card>
    </Screen>
  );
}
