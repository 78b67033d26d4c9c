import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_STATES, type Task, type TaskState} from '@workplace/core/tasks';
import {Avatar} from 'components/Avatar';
import {ProgressBar} from 'components/ProgressBar';
import {Row} from 'components/Row';
import {Tabs} from 'components/Tabs';
import {ListScreen} from 'layouts/ListScreen';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useTaskCounts, useTasks} from 'services/tasks';
import {useMe, useZone} from 'store';

function TaskRow({task}: {task: Task}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const zone = useZone();
  const {id, title, assigner, assignee, dueAt, progress} = task;
  const whose =
    assignee.id === me.id
      ? t('tasks.from', {name: assigner.name})
      : t('tasks.for', {name: assignee.name});
  return (
    <Row
      leading={<Avatar {...assignee} />}
      title={title}
      detail={assigner.id === assignee.id ? t('tasks.own') : whose}
      date={t('tasks.due', {when: formatMoment(dueAt, zone)})}
      onPress={() => screens.navigate('Task', {id})}>
      <ProgressBar percent={progress} />
    </Row>
  );
}

export function TaskList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {waiting, ...delayed} = useTaskCounts();
  const counts: Partial<Record<TaskState, number>> = delayed;
  const pressing = delayed.overdue ? 'overdue' : 'extensionRequested';
  const [state, setState] = useState<TaskState>(waiting ? pressing : 'open');
  const tabs = TASK_STATES.map(value => ({
    value,
    label: t(`tasks.tabs.${value}`) + (counts[value] ? ` (${counts[value]})` : ''),
  }));
  const add = (): void => {
    // Back then returns to the list that has the new one.
    setState('open');
    screens.navigate('NewTask');
  };
  return (
    <ListScreen
      title={t('tasks.title')}
      top={<Tabs<TaskState> options={tabs} value={state} onChange={setState} />}
      add={{label: t('tasks.add'), onPress: add}}
      {...useTasks(state)}
      keyOf={task => task.id}
      renderItem={task => <TaskRow task={task} />}
      empty={{
        icon: 'clipboard-check-outline',
        title: t(`tasks.empty.${state}.title`),
        hint: t(`tasks.empty.${state}.hint`),
      }}
    />
  );
}
