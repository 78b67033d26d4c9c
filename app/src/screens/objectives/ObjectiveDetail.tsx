import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_KEY_RESULTS, mayChange, wholePercent} from '@workplace/core/objectives';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {removeObjective, updateObjective, useObjective} from 'services/objectives';
import {useMe} from 'store';
import {KeyResultCard} from './components/KeyResultCard';
import {KeyResultSheet} from './components/KeyResultSheet';
import {ObjectiveSheet} from './components/ObjectiveSheet';
import {formatQuarter} from './formatQuarter';

export function ObjectiveDetail({route}: ScreenProps<'Objective'>): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const query = useObjective(route.params.id);
  const [sheet, setSheet] = useState<'add' | 'edit' | 'remove'>();
  const close = (): void => setSheet(undefined);
  if (!query.data) {
    return <Screen title={t('objectives.one')} query={query} />;
  }
  const {id, title, period, owner, progress, keyResults} = query.data;
  const editable = mayChange(query.data, me);
  return (
    <Screen
      title={t('objectives.one')}
      query={query}
      actions={[
        editable && {
          icon: 'pencil-outline',
          label: t('objectives.edit'),
          onPress: () => setSheet('edit'),
        },
        editable && {
          icon: 'delete-outline',
          label: t('objectives.remove'),
          onPress: () => setSheet('remove'),
        },
      ]}
      footer={
        editable &&
        keyResults.length < MAX_KEY_RESULTS && (
          <Button label={t('objectives.keyResult.add')} onPress={() => setSheet('add')} />
        )
      }>
      <Card>
        <Text role="heading" bold size="title" selectable>
          {title}
        </Text>
        <Text ink="accent">{`${owner.name} · ${formatQuarter(period)}`}</Text>
        <ProgressBar percent={wholePercent(progress)} />
      </Card>
      {keyResults.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          title={t('objectives.keyResult.none')}
          hint={t('objectives.keyResult.noneHint')}
        />
      ) : (
        <Text role="heading" bold ink="muted">
          {t('objectives.keyResult.all')}
        </Text>
      )}
      {keyResults.map(keyResult => (
        <KeyResultCard key={keyResult.id} keyResult={keyResult} editable={editable} />
      ))}
      {sheet === 'add' && <KeyResultSheet objectiveId={id} onClose={close} />}
      {sheet === 'edit' && (
        <ObjectiveSheet
          title={t('objectives.edit')}
          initial={{title, period}}
          draft={`objective ${id}`}
          onSave={fields => updateObjective(id, fields)}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          danger
          title={t('objectives.remove')}
          message={t('objectives.removeHint', {title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeObjective(id).then(screens.goBack)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
