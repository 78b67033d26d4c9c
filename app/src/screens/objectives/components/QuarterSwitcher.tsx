import type {ReactNode} from 'react';
import {addQuarters} from '@workplace/core/objectives';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {formatQuarter} from '../formatQuarter';

interface Props {
  value: string;
  onChange(period: string): void;
}

export function QuarterSwitcher({value, onChange}: Props): ReactNode {
  return (
    <PeriodSwitcher
      label={formatQuarter(value)}
      onStep={step => onChange(addQuarters(value, step))}
    />
  );
}
