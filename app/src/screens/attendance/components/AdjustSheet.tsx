import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reasonSchema, type AdjustmentKind} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {adjustDay, undoAdjustment} from 'services/attendance/adjustments';

/** What an admin is about to do to a day. */
export interface Change {
  kind: AdjustmentKind | 'undo';
  /** As the API takes it; for an undo, the adjustment's id. */
  target: string;
  /** The target in words. */
  subject: string;
}

/** Given only to an admin, and only in an open month. */
export interface Adjustable {
  onChange?(change: Change): void;
}

interface Props {
  change: Change;
  userId: string;
  date: string;
  onClose(): void;
}

export function AdjustSheet({
  change: {kind, target, subject},
  userId,
  date,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm(reasonSchema, {
    initial: {reason: ''},
    draft: `adjust|${userId}|${date}|${target}`,
    async onSubmit({reason}, id) {
      await (kind === 'undo'
        ? undoAdjustment(target, reason)
        : adjustDay({id, userId, date, kind, target, reason}));
      onClose();
    },
  });
  const action = t(`punching.admin.actions.${kind}`);
  return (
    <Sheet
      title={action}
      onClose={onClose}
      footer={<Button label={action} busy={form.busy} onPress={form.submit} />}>
      <Text bold size="medium">
        {subject}
      </Text>
      <Text ink="muted">{t(`punching.admin.effects.${kind}`)}</Text>
      <TextField
        multiline
        label={t('punching.admin.reason')}
        hint={t('punching.admin.reasonHint')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}
