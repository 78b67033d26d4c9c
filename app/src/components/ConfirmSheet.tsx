import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from 'lib/useAction';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and stays open if it fails. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Stack row>
          <Button grow kind="plain" label={t('common.cancel')} onPress={onClose} />
          <Button
            grow
            danger={danger}
            label={confirmLabel}
            busy={confirm.busy}
            onPress={confirm.run}
          />
        </Stack>
      }>
      {message ? <Text size="medium">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
