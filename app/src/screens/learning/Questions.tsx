import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {CoachQuestion} from '@workplace/core/learning';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {formatMoment} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useDesk, useQuestions} from 'services/learning';
import {useZone} from 'store';
import {colors, radius, space} from 'theme';
import {AnswerSheet, AskSheet} from './components/QuestionSheets';

/** The thread of one coaching item or, without `itemId`, every question that has no answer yet. */
function Questions({itemId}: {itemId?: string}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {isEditor} = useDesk();
  const questions = useQuestions(itemId ? {itemId} : {only: 'unanswered'});
  const [asking, setAsking] = useState(false);
  const [answering, setAnswering] = useState<CoachQuestion>();

  const renderItem = (question: CoachQuestion): ReactElement => (
    <Row
      title={question.asker.name}
      detail={itemId ? null : question.itemTitle}
      date={formatMoment(question.askedAt, zone)}>
      <Stack gap={3}>
        <Text selectable size="medium">
          {question.text}
        </Text>
        {question.answeredAt ? (
          <Stack gap={1} style={styles.answer}>
            <Text bold ink="good">
              {t('learning.answered', {when: formatMoment(question.answeredAt, zone)})}
            </Text>
            <Text selectable size="medium">
              {question.answer}
            </Text>
          </Stack>
        ) : null}
        {isEditor && (
          <Button
            kind="outlined"
            label={t(question.answeredAt ? 'learning.editAnswer' : 'learning.answer')}
            onPress={() => setAnswering(question)}
          />
        )}
        {!isEditor && !question.answeredAt && (
          <Stack row>
            <Chip tone="warn" label={t('learning.unanswered')} />
          </Stack>
        )}
      </Stack>
    </Row>
  );

  return (
    <ListScreen
      title={t(itemId ? 'learning.thread' : 'learning.toAnswer')}
      {...questions}
      keyOf={question => question.id}
      renderItem={renderItem}
      empty={{
        icon: 'comment-question-outline',
        title: t(itemId ? 'learning.noQuestions' : 'learning.allAnswered'),
        hint: itemId && t('learning.privacy'),
      }}
      footer={itemId && <Button label={t('learning.ask')} onPress={() => setAsking(true)} />}>
      {itemId && asking ? <AskSheet itemId={itemId} onClose={() => setAsking(false)} /> : null}
      {answering && <AnswerSheet question={answering} onClose={() => setAnswering(undefined)} />}
    </ListScreen>
  );
}

export const Thread = ({route}: ScreenProps<'CoachingThread'>): ReactNode => (
  <Questions itemId={route.params.id} />
);

export const Unanswered = (): ReactNode => <Questions />;

const styles = StyleSheet.create({
  answer: {
    padding: space(3),
    borderRadius: radius.large,
    backgroundColor: colors.tones.good.ground,
  },
});
