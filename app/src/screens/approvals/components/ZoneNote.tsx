import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'components/Text';
import {useZone} from 'store';

/** Names the rule's zone where it is not the reader's own. */
export function ZoneNote({zone}: {zone: string}): ReactNode {
  const {t} = useTranslation();
  return zone === useZone() ? null : (
    <Text size="small" ink="muted">
      {t('approvals.zone', {zone})}
    </Text>
  );
}
