import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {objectivesApi, type KeyResult} from '@workplace/core/objectives';
import {Button} from 'components/Button';
import {SliderField} from 'components/fields/SliderField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {checkIn} from 'services/objectives';

interface Props {
  keyResult: KeyResult;
  onClose(): void;
}

export function CheckInSheet({keyResult, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(objectivesApi.checkIn.body, {
    initial: {value: keyResult.progress, text: ''},
    draft: `checkIn ${keyResult.id}`,
    onSubmit: (values, id) => checkIn(keyResult.id, {...values, id}).then(onClose),
  });
  return (
    <Sheet
      title={t('objectives.checkIn.action')}
      onClose={onClose}
      footer={
        <Button label={t('objectives.checkIn.save')} busy={form.busy} onPress={form.submit} />
      }>
      <Text size="medium">{keyResult.title}</Text>
      <SliderField
        label={t('objectives.progress')}
        min={0}
        max={100}
        format={value => `${value}%`}
        {...form.field('value')}
      />
      <TextField multiline label={t('objectives.checkIn.comment')} {...form.field('text')} />
    </Sheet>
  );
}
