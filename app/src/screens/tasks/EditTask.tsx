import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi, type Task} from '@workplace/core/tasks';
import {Button} from 'components/Button';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {updateTask, useTask} from 'services/tasks';
import {TaskFields} from './components/TaskFields';

function Editor({task: {id, title, detail, dueAt, extension}}: {task: Task}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const form = useForm(tasksApi.update.body, {
    initial: {title, detail, dueAt},
    draft: `task|${id}`,
    async onSubmit(content) {
      await updateTask(id, content);
      showToast(t('common.saved'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t('tasks.edit')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}>
      <TaskFields form={form} />
      {extension && <Notice text={t('tasks.extension.answeredByEdit')} />}
    </Screen>
  );
}

export function EditTask({route}: ScreenProps<'EditTask'>): ReactNode {
  const {t} = useTranslation();
  const query = useTask(route.params.id);
  return query.data ? (
    <Editor task={query.data} />
  ) : (
    <Screen title={t('tasks.edit')} query={query} />
  );
}
