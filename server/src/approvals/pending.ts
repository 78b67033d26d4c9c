import type {Span} from '@workplace/core/attendance';
import type {Reader} from '../db/database';
import {pendingIn} from './queries';

export interface PendingRequest extends Span {
  id: string;
  type: 'leave' | 'trip' | 'correction';
  applicantId: string;
  approverId: string;
}

/**
 * The undecided leave, trips and corrections that touch a span, earliest first. A correction's own
 * span is one millisecond inside the work date that it would count for.
 */
export function pendingAttendanceRequests(
  reader: Reader,
  companyId: string,
  span: Span,
): Promise<PendingRequest[]> {
  return pendingIn(reader, companyId)
    .select(['id', 'type', 'applicantId', 'approverId', 'start', 'end'])
    .where('start', '<', span.end)
    .where('end', '>', span.start)
    .orderBy('start')
    .orderBy('id')
    .$castTo<PendingRequest>()
    .execute();
}
