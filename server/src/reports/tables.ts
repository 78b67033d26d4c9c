import type {ReportType} from '@workplace/core/reports';

export interface ReportRow {
  id: string;
  companyId: string;
  authorId: string;
  type: ReportType;
  periodStart: string;
  done: string;
  plan: string;
  issues: string;
  revision: number;
  createdAt: number;
  updatedAt: number;
}

export interface ReportTables {
  reports: ReportRow;
  reportRecipients: {reportId: string; userId: string; receivedAt: number};
}
