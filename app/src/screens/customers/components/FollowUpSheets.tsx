import type {ReactNode} from 'react';
import type {Customer, Method} from '@workplace/core/customers';
import {LogSheet} from './LogSheet';
import {TimeSheet} from './TimeSheet';

export interface OpenSheet {
  kind: 'log' | 'snooze' | 'plan';
  customer: Customer;
  method?: Method;
}

export function FollowUpSheets({kind, ...props}: OpenSheet & {onClose(): void}): ReactNode {
  return kind === 'log' ? <LogSheet {...props} /> : <TimeSheet kind={kind} {...props} />;
}
