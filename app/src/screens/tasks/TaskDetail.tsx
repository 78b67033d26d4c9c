import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Task, TaskRuling} from '@workplace/core/tasks';
import {Button} from 'components/Button';
import {Stack} from 'components/Stack';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {ruleOnTask, useTask} from 'services/tasks';
import {useMe} from 'store';
import {TaskFacts} from './components/TaskFacts';
import {DeleteSheet, ExtensionSheet, ProgressSheet, ReassignSheet} from './components/TaskSheets';

const SHEETS = {
  progress: ProgressSheet,
  extension: ExtensionSheet,
  reassign: ReassignSheet,
  delete: DeleteSheet,
};
type SheetName = keyof typeof SHEETS;

function RulingButton({id, ruling}: {id: string; ruling: TaskRuling}): ReactNode {
  const {t} = useTranslation();
  const action = useAction(() => ruleOnTask(id, ruling));
  const isRefusal = ruling === 'rejectExtension';
  return (
    <Button
      grow
      kind={isRefusal ? 'outlined' : 'main'}
      danger={isRefusal}
      label={t(`tasks.rulings.${ruling}`)}
      busy={action.busy}
      onPress={action.run}
    />
  );
}

function rulingsFor({state}: Task): TaskRuling[] {
  if (state === 'extensionRequested') {
    return ['rejectExtension', 'approveExtension'];
  }
  return state === 'overdue' ? ['restart'] : [];
}

export function TaskDetail({route}: ScreenProps<'Task'>): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const query = useTask(route.params.id);
  const [sheet, setSheet] = useState<SheetName>();
  const task = query.data;
  if (!task) {
    return <Screen title={t('tasks.task')} query={query} />;
  }
  const isAssigner = task.assignerId === me.id;
  const isAssignee = task.assigneeId === me.id;
  const mayEdit = isAssigner && task.state !== 'done';
  const rulings = isAssigner ? rulingsFor(task) : [];
  const OpenSheet = sheet && SHEETS[sheet];
  const footer = (isAssignee || rulings.length > 0) && (
    <Stack row>
      {!isAssigner && task.state === 'overdue' && (
        <Button
          grow
          kind="outlined"
          label={t('tasks.extension.ask')}
          onPress={() => setSheet('extension')}
        />
      )}
      {isAssignee && (
        <Button
          grow
          kind={rulings.length > 0 || task.state === 'done' ? 'outlined' : 'main'}
          label={t('tasks.updateProgress')}
          onPress={() => setSheet('progress')}
        />
      )}
      {rulings.map(ruling => (
        <RulingButton key={ruling} id={task.id} ruling={ruling} />
      ))}
    </Stack>
  );
  return (
    <Screen
      title={t('tasks.task')}
      query={query}
      actions={[
        mayEdit && {
          icon: 'pencil-outline',
          label: t('tasks.edit'),
          onPress: () => screens.navigate('EditTask', {id: task.id}),
        },
        isAssigner && {
          icon: 'delete-outline',
          label: t('tasks.delete'),
          onPress: () => setSheet('delete'),
        },
      ]}
      footer={footer}>
      <TaskFacts task={task} />
      {mayEdit && (
        <Button
          kind="plain"
          icon="account-switch-outline"
          label={t('tasks.reassign')}
          onPress={() => setSheet('reassign')}
        />
      )}
      {OpenSheet && <OpenSheet task={task} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
