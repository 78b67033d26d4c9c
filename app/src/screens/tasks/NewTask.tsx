import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@workplace/core/tasks';
import {Button} from 'components/Button';
import {MemberField} from 'components/fields/MemberField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {createTask} from 'services/tasks';
import {useZone} from 'store';
import {TaskFields} from './components/TaskFields';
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
      <TaskFields form={form}>
        <MemberField
          label={t('tasks.fields.assignee')}
          {...assignee}
          onChange={userId => assignee.onChange(userId ?? '')}
        />
      </TaskFields>
    </Screen>
  );
}
