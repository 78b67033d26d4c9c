import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EXPORT_FORMATS,
  exportRequestSchema,
  exportsApi,
  type ExportKind,
} from '@workplace/core/exports';
import type {DateRange} from '@workplace/core/time';
import {showToast} from 'lib/toast';
import {call} from 'services/api/client';
import {useMe} from 'store';
import {Button} from './Button';
import {ChoiceField} from './fields/ChoiceField';
import {DateField} from './fields/DateField';
import type {Option} from './fields/field';
import {useForm} from './fields/useForm';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props {
  /** One kind, or several for the user to choose from. */
  kinds: readonly [Option<ExportKind>, ...Option<ExportKind>[]];
  range: DateRange;
  /** What the dates mean here, where that is not plain. */
  note?: string;
  onClose(): void;
}

export function ExportSheet({kinds, range, note, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {email} = useMe();
  const form = useForm(exportRequestSchema, {
    initial: {...range, kind: kinds[0].value, format: 'xlsx'},
    async onSubmit(body) {
      await call(exportsApi.create, {body});
      onClose();
      showToast(t('common.export.sent'));
    },
  });
  return (
    <Sheet
      title={t('common.export.title')}
      onClose={onClose}
      footer={<Button label={t('common.export.send')} busy={form.busy} onPress={form.submit} />}>
      {kinds.length > 1 && (
        <ChoiceField label={t('common.export.content')} options={kinds} {...form.field('kind')} />
      )}
      {note ? <Text ink="muted">{note}</Text> : null}
      <DateField label={t('common.export.from')} {...form.field('from')} />
      <DateField label={t('common.export.to')} {...form.field('to')} />
      <ChoiceField
        label={t('common.export.format')}
        options={EXPORT_FORMATS.map(value => ({value, label: t(`common.export.${value}`)}))}
        {...form.field('format')}
      />
      <Text ink="muted">{t('common.export.hint', {email})}</Text>
    </Sheet>
  );
}
