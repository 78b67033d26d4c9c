import {useState, type ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {reasonSchema, type Figure, type ReviewFlag} from '@workplace/core/attendance';
import {addMonths} from '@workplace/core/time';
import {Awaiting} from 'components/Awaiting';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {FrameProps} from 'layouts/Frame';
import {Screen} from 'layouts/Screen';
import {formatMonth} from 'lib/format';
import {showToast} from 'lib/toast';
import {closeMonth, reopenMonth, useMonthStatus} from 'services/statistics';
import {HistoryCard, isReady, PendingCard, ReviewCard, StateCard} from './MonthCards';

function ReopenSheet({month, onClose}: {month: string; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const named = {month: formatMonth(month)};
  const form = useForm(reasonSchema, {
    initial: {reason: ''},
    draft: `reopen:${month}`,
    async onSubmit({reason}) {
      await reopenMonth(month, reason);
      onClose();
      showToast(t('statistics.closing.reopened', named));
    },
  });
  return (
    <Sheet
      title={t('statistics.closing.reopenTitle', named)}
      onClose={onClose}
      footer={
        <Button
          label={t('statistics.closing.reopenConfirm')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Text size="medium">{t('statistics.closing.reopenHint')}</Text>
      <TextField multiline label={t('statistics.closing.reason')} {...form.field('reason')} />
    </Sheet>
  );
}

interface Props {
  frame: FrameProps;
  month: string;
  onMonth(month: string): void;
  onExport(): void;
  onReview(figure: Figure): void;
  onReviewFlagged(flag?: ReviewFlag): void;
}

export function ClosingTab({
  frame,
  month,
  onMonth,
  onExport,
  onReview,
  onReviewFlagged,
}: Props): ReactNode {
  const {t} = useTranslation();
  const query = useMonthStatus(month, useIsFocused());
  const status = query.data;
  const [sheet, setSheet] = useState<'close' | 'reopen' | null>(null);
  const named = {month: formatMonth(month)};
  const footer = status?.closed ? (
    <Stack row>
      <Button
        grow
        kind="plain"
        label={t('statistics.closing.reopen')}
        onPress={() => setSheet('reopen')}
      />
      <Button grow label={t('common.export.title')} onPress={onExport} />
    </Stack>
  ) : (
    status && (
      <Button
        label={t('statistics.closing.close', named)}
        disabled={!isReady(status)}
        onPress={() => setSheet('close')}
      />
    )
  );
  return (
    <Screen {...frame} query={query} footer={footer}>
      <PeriodSwitcher label={named.month} onStep={step => onMonth(addMonths(month, step))} />
      {status ? (
        <>
          <StateCard status={status} />
          {status.heldPunches > 0 && (
            <Notice
              tone="warn"
              text={t('statistics.closing.held', {count: status.heldPunches})}
              action={{
                label: t('statistics.closing.seeHeld'),
                onPress: () => onReviewFlagged('afterClose'),
              }}
            />
          )}
          <PendingCard status={status} />
          <ReviewCard status={status} onReview={onReview} onReviewFlagged={onReviewFlagged} />
          <HistoryCard status={status} />
        </>
      ) : (
        <Awaiting query={query} />
      )}
      {sheet === 'close' && (
        <ConfirmSheet
          title={t('statistics.closing.closeTitle', named)}
          message={t('statistics.closing.closeHint')}
          confirmLabel={t('statistics.closing.confirm')}
          onConfirm={async () => {
            await closeMonth(month);
            showToast(t('statistics.closing.done', named));
          }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'reopen' && <ReopenSheet month={month} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
