import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {objectivesApi, type Objective} from '@workplace/core/objectives';
import {Button} from 'components/Button';
import {FieldFrame} from 'components/fields/FieldFrame';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {QuarterSwitcher} from './QuarterSwitcher';

type Fields = Pick<Objective, 'title' | 'period'>;

interface Props {
  title: string;
  initial: Fields;
  draft: string;
  onSave(fields: Fields, id: string): Promise<unknown>;
  onClose(): void;
}

export function ObjectiveSheet({title, initial, draft, onSave, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(objectivesApi.create.body, {
    initial,
    draft,
    onSubmit: (fields, id) => onSave(fields, id).then(onClose),
  });
  const period = form.field('period');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}>
      <TextField
        multiline
        label={t('objectives.one')}
        hint={t('objectives.visibility')}
        {...form.field('title')}
      />
      <FieldFrame label={t('objectives.period')} error={period.error}>
        <QuarterSwitcher {...period} />
      </FieldFrame>
    </Sheet>
  );
}
