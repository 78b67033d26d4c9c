import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TaskContent} from '@workplace/core/tasks';
import {dateAt} from '@workplace/core/time';
import {Card} from 'components/Card';
import {MomentField} from 'components/fields/MomentField';
import {TextField} from 'components/fields/TextField';
import type {Form} from 'components/fields/useForm';
import {useZone} from 'store';

interface Props {
  form: Pick<Form<TaskContent>, 'field'>;
  /** Stands above the due time. */
  children?: ReactNode;
}

export function TaskFields({form, children}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  return (
    <Card>
      <TextField label={t('tasks.fields.title')} {...form.field('title')} />
      <TextField multiline label={t('tasks.fields.detail')} {...form.field('detail')} />
      {children}
      <MomentField
        label={t('tasks.fields.dueAt')}
        zone={zone}
        earliest={dateAt(Date.now(), zone)}
        {...form.field('dueAt')}
      />
    </Card>
  );
}
