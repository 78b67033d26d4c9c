import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {KeyResult} from '@workplace/core/objectives';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {ProgressBar} from 'components/ProgressBar';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {removeKeyResult} from 'services/objectives';
import {useZone} from 'store';
import {CheckInSheet} from './CheckInSheet';
import {KeyResultSheet} from './KeyResultSheet';

const CHECK_INS_SHOWN = 2;

function History({updates}: Pick<KeyResult, 'updates'>): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const [whole, setWhole] = useState(false);
  const shown = whole ? updates : updates.slice(0, CHECK_INS_SHOWN);
  return (
    <>
      {shown.map(({id, author, at, text, value}) => (
        <Stack key={id} gap={0}>
          <Text size="small" ink="muted">
            {`${value}% · ${author.name} · ${formatMoment(at, zone)}`}
          </Text>
          {text ? <Text selectable>{text}</Text> : null}
        </Stack>
      ))}
      {shown.length < updates.length && (
        <Button
          kind="plain"
          label={t('objectives.checkIn.showAll', {total: updates.length})}
          onPress={() => setWhole(true)}
        />
      )}
    </>
  );
}

interface Props {
  keyResult: KeyResult;
  editable: boolean;
}

export function KeyResultCard({keyResult, editable}: Props): ReactNode {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<'checkIn' | 'rename' | 'remove'>();
  const close = (): void => setSheet(undefined);
  const {id, objectiveId, title, progress, updates} = keyResult;
  return (
    <Card>
      <Text role="heading" bold size="medium">
        {title}
      </Text>
      <ProgressBar percent={progress} />
      <History updates={updates} />
      {editable && (
        <Stack row>
          <Button
            grow
            kind="outlined"
            label={t('objectives.checkIn.action')}
            onPress={() => setSheet('checkIn')}
          />
          <IconButton
            icon="pencil-outline"
            label={t('objectives.keyResult.rename')}
            onPress={() => setSheet('rename')}
          />
          <IconButton
            icon="delete-outline"
            label={t('objectives.keyResult.remove')}
            onPress={() => setSheet('remove')}
          />
        </Stack>
      )}
      {sheet === 'checkIn' && <CheckInSheet keyResult={keyResult} onClose={close} />}
      {sheet === 'rename' && (
        <KeyResultSheet objectiveId={objectiveId} keyResult={keyResult} onClose={close} />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          danger
          title={t('objectives.keyResult.remove')}
          message={t('objectives.keyResult.removeHint', {title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeKeyResult(id)}
          onClose={close}
        />
      )}
    </Card>
  );
}
