import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApprovalState} from '@workplace/core/approvals';
import {Chip} from 'components/Chip';
import type {Tone} from 'theme';

const TONES: Record<ApprovalState, Tone> = {
  pending: 'warn',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
};

export function StateChip({state}: {state: ApprovalState}): ReactNode {
  const {t} = useTranslation();
  return <Chip tone={TONES[state]} label={t(`approvals.states.${state}`)} />;
}
