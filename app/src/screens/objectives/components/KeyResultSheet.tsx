import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {titledSchema, type KeyResult} from '@workplace/core/objectives';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {addKeyResult, renameKeyResult} from 'services/objectives';

interface Props {
  objectiveId: string;
  /** The one to rename. Without it, a new one is added. */
  keyResult?: KeyResult;
  onClose(): void;
}

export function KeyResultSheet({objectiveId, keyResult, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(titledSchema, {
    initial: {title: keyResult?.title ?? ''},
    draft: `keyResult ${keyResult?.id ?? objectiveId}`,
    async onSubmit({title}, id) {
      await (keyResult
        ? renameKeyResult(keyResult.id, title)
        : addKeyResult(objectiveId, {id, title}));
      onClose();
    },
  });
  return (
    <Sheet
      title={t(keyResult ? 'objectives.keyResult.rename' : 'objectives.keyResult.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}>
      <TextField
        multiline
        label={t('objectives.keyResult.one')}
        hint={t('objectives.keyResult.hint')}
        {...form.field('title')}
      />
    </Sheet>
  );
}
