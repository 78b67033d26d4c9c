import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {useArmed} from '../useArmed';
import type {Question} from '../useClocking';
import {doubtInWords} from '../words';

interface Props extends Question {
  zone: string;
  busy: boolean;
  onConfirm(): void;
  onRelocate(): void;
  onClose(): void;
}

export function DoubtSheet({
  kind,
  doubts,
  zone,
  busy,
  onConfirm,
  onRelocate,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const armed = useArmed(doubts);
  const relocate = {
    label: t('common.retry'),
    onPress() {
      onRelocate();
      onClose();
    },
  };
  return (
    <Sheet
      title={t(`punching.ask.${kind}`)}
      onClose={onClose}
      footer={
        <Stack row>
          <Button
            grow
            kind="plain"
            label={t('common.cancel')}
            disabled={!armed || busy}
            onPress={onClose}
          />
          <Button
            grow
            label={t(`punching.ask.${kind}Anyway`)}
            disabled={!armed}
            busy={busy}
            onPress={onConfirm}
          />
        </Stack>
      }>
      {doubts.map((doubt, index) => (
        <Notice
          key={index}
          tone="warn"
          text={doubtInWords(doubt, zone, t)}
          action={doubt.about === 'accuracy' ? relocate : undefined}
        />
      ))}
    </Sheet>
  );
}
