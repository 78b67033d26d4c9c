import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FINISHED, tasksApi, type Task} from '@workplace/core/tasks';
import {dateAt} from '@workplace/core/time';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useMemberOptions} from 'components/fields/MemberField';
import {MomentField} from 'components/fields/MomentField';
import {OptionSheet} from 'components/fields/OptionSheet';
import {SliderField} from 'components/fields/SliderField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {useScreens} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {deleteTask, reassignTask, requestExtension, setTaskProgress} from 'services/tasks';
import {useZone} from 'store';
import {proposedDue} from '../proposedDue';

interface Props {
  task: Task;
  onClose(): void;
}

export function ProgressSheet({task, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const save = (progress: number): Promise<void> =>
    setTaskProgress(task.id, progress).then(onClose);
  const finish = useAction(() => save(FINISHED));
  const form = useForm(tasksApi.setProgress.body, {
    initial: {progress: task.progress},
    onSubmit: ({progress}) => save(progress),
  });
  return (
    <Sheet
      title={t('tasks.updateProgress')}
      onClose={onClose}
      footer={
        <Stack row>
          {task.state !== 'done' && (
            <Button
              grow
              kind="outlined"
              label={t('tasks.markDone')}
              busy={finish.busy}
              onPress={finish.run}
            />
          )}
          <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </Stack>
      }>
      <SliderField
        label={t('tasks.fields.progress')}
        min={0}
        max={FINISHED}
        step={5}
        format={percent => `${percent}%`}
        {...form.field('progress')}
      />
    </Sheet>
  );
}

export function ExtensionSheet({task, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const form = useForm(tasksApi.requestExtension.body, {
    initial: {newDue: proposedDue(zone)},
    draft: `taskExtension|${task.id}`,
    onSubmit: extension => requestExtension(task.id, extension).then(onClose),
  });
  return (
    <Sheet
      title={t('tasks.extension.title')}
      onClose={onClose}
      footer={<Button label={t('tasks.extension.send')} busy={form.busy} onPress={form.submit} />}>
      <MomentField
        label={t('tasks.fields.newDue')}
        zone={zone}
        earliest={dateAt(Date.now(), zone)}
        {...form.field('newDue')}
      />
      <TextField multiline label={t('tasks.fields.reason')} {...form.field('reason')} />
    </Sheet>
  );
}

export function ReassignSheet({task, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {options} = useMemberOptions();
  const reassign = useAction((userId: string) => reassignTask(task.id, userId).then(onClose));
  return (
    <OptionSheet
      title={t('tasks.reassign')}
      options={options}
      chosen={[task.assigneeId]}
      onPick={reassign.run}
      onClose={onClose}
    />
  );
}

export function DeleteSheet({task: {id, title}, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <ConfirmSheet
      danger
      title={t('tasks.delete')}
      message={t('tasks.deleteHint', {title})}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteTask(id).then(screens.goBack)}
      onClose={onClose}
    />
  );
}
