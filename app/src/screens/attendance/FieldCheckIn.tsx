import type {ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {forecast, punchInputSchema} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {PhotoField} from 'components/fields/PhotoField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {makePunch, useToday} from 'services/attendance/today';
import {usePosition} from 'services/position';
import {PlaceCard, PositionNotice} from './components/PlaceCard';
import {KIND_ICONS} from './components/PunchChips';

const visitSchema = punchInputSchema.pick({note: true, photoUrl: true});

export function FieldCheckIn({navigation}: ScreenProps<'FieldCheckIn'>): ReactNode {
  const {t} = useTranslation();
  const {book, now, known} = useToday();
  const position = usePosition(useIsFocused());
  const denied = position.problem === 'denied';
  const form = useForm(visitSchema, {
    initial: {},
    draft: 'field-check-in',
    async onSubmit(visit) {
      // The button is still in reach while the success screen slides over it.
      if (navigation.isFocused()) {
        const tappedAt = Date.now();
        const fix = await position.current();
        const id = await makePunch({...visit, kind: 'field', tappedAt, fix});
        navigation.replace('Punched', {id});
      }
    },
  });
  return (
    <Screen
      title={t('punching.kinds.field')}
      footer={
        <Button
          icon={KIND_ICONS.field}
          label={t('punching.field.send')}
          disabled={denied}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <PositionNotice position={position} />
      {!denied && (
        <PlaceCard
          position={position}
          verdict={forecast(book, 'field', now, position.fix)}
          ruleKnown={known}
        />
      )}
      <Card>
        <TextField
          multiline
          label={t('punching.note')}
          placeholder={t('punching.field.placeholder')}
          {...form.field('note')}
        />
        <PhotoField cameraOnly label={t('punching.field.photo')} {...form.field('photoUrl')} />
      </Card>
    </Screen>
  );
}
