import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SAMPLE_PARTS} from '@workplace/core/sample';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useAction} from 'lib/useAction';
import {enterSample, useSampleOffered} from 'services/sample';

const ICONS = {employee: 'account-outline', admin: 'shield-account-outline'} as const;

export function SampleOffer(): ReactNode {
  const {t} = useTranslation();
  const entries = {
    employee: useAction(() => enterSample('employee')),
    admin: useAction(() => enterSample('admin')),
  };
  return (
    useSampleOffered() && (
      <Card title={t('sample.title')}>
        <Text ink="muted">{t('sample.hint')}</Text>
        {SAMPLE_PARTS.map(part => (
          <Button
            key={part}
            kind="outlined"
            icon={ICONS[part]}
            label={t(`sample.enter.${part}`)}
            busy={entries[part].busy}
            disabled={entries.employee.busy || entries.admin.busy}
            onPress={entries[part].run}
          />
        ))}
      </Card>
    )
  );
}
