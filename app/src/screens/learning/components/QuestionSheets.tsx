import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {learningApi, type CoachQuestion} from '@workplace/core/learning';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {answerQuestion, askQuestion} from 'services/learning';

export function AskSheet({itemId, onClose}: {itemId: string; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const form = useForm(learningApi.ask.body, {
    initial: {itemId, text: ''},
    draft: `question:${itemId}`,
    onSubmit: (question, id) => askQuestion({...question, id}).then(onClose),
  });
  return (
    <Sheet
      title={t('learning.ask')}
      onClose={onClose}
      footer={<Button label={t('learning.sendQuestion')} busy={form.busy} onPress={form.submit} />}>
      <TextField
        multiline
        label={t('learning.question')}
        hint={t('learning.privacy')}
        {...form.field('text')}
      />
    </Sheet>
  );
}

export function AnswerSheet({
  question,
  onClose,
}: {
  question: CoachQuestion;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const form = useForm(learningApi.answer.body, {
    initial: {answer: question.answer ?? ''},
    draft: `answer:${question.id}`,
    onSubmit: ({answer}) => answerQuestion(question.id, answer).then(onClose),
  });
  return (
    <Sheet
      title={t('learning.answerTo', {name: question.asker.name})}
      onClose={onClose}
      footer={<Button label={t('learning.sendAnswer')} busy={form.busy} onPress={form.submit} />}>
      <Text>{question.text}</Text>
      <TextField multiline label={t('learning.yourAnswer')} {...form.field('answer')} />
    </Sheet>
  );
}
