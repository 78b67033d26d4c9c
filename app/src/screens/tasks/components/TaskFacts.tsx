import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Task, TaskState} from '@workplace/core/tasks';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Detail} from 'components/Detail';
import {Notice} from 'components/Notice';
import {ProgressBar} from 'components/ProgressBar';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useNow} from 'lib/useNow';
import {useMe, useZone} from 'store';
import type {Tone} from 'theme';

const TONES: Record<TaskState, Tone> = {
  open: 'info',
  overdue: 'bad',
  extensionRequested: 'warn',
  done: 'good',
};

export function TaskFacts({task}: {task: Task}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const now = useNow();
  const {state, extension, assigner} = task;
  const isAssigner = useMe().id === assigner.id;
  return (
    <>
      <Card>
        <Stack row>
          <Chip tone={TONES[state]} label={t(`tasks.states.${state}`)} />
        </Stack>
        <Text role="heading" bold size="heading" selectable>
          {task.title}
        </Text>
        <ProgressBar percent={task.progress} />
        <Detail label={t('tasks.fields.dueAt')} value={formatMoment(task.dueAt, zone)} />
        <Detail label={t('tasks.fields.assignee')} value={task.assignee.name} />
        <Detail label={t('tasks.fields.assigner')} value={assigner.name} />
        <Detail label={t('tasks.fields.detail')} value={task.detail} />
      </Card>
      {extension && (
        <Card title={t('tasks.extension.title')}>
          <Detail label={t('tasks.fields.newDue')} value={formatMoment(extension.newDue, zone)} />
          <Detail label={t('tasks.fields.reason')} value={extension.reason} />
          {!isAssigner && <Notice text={t('tasks.extension.waiting', {name: assigner.name})} />}
          {isAssigner && Date.parse(extension.newDue) < now && (
            <Notice tone="warn" text={t('tasks.extension.passed')} />
          )}
        </Card>
      )}
      {isAssigner && state === 'overdue' && (
        <Notice text={t('tasks.restartHint', {when: formatMoment(now + task.durationMs, zone)})} />
      )}
    </>
  );
}
