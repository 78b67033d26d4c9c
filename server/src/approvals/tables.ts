import type {ApprovalState, ApprovalType} from '@workplace/core/approvals';

export interface ApprovalRow {
  id: string;
  companyId: string;
  applicantId: string;
  approverId: string;
  type: ApprovalType;
  /** `ApprovalFields` as JSON. */
  fields: string;
  amountMinor: number | null;
  /** The span of leave or a trip. For a correction, one millisecond inside its work date. */
  start: number | null;
  end: number | null;
  /** A correction's month, by its work date. */
  month: string | null;
  timeZone: string;
  state: ApprovalState;
  comment: string | null;
  createdAt: number;
  decidedAt: number | null;
}

export interface ApprovalTables {
  approvals: ApprovalRow;
}
