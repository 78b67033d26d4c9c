import type {AccountTables} from '../accounts/tables';
import type {AnnouncementTables} from '../announcements/tables';
import type {ApprovalTables} from '../approvals/tables';
import type {AttendanceTables} from '../attendance/tables';
import type {CompanyTables} from '../companies/tables';
import type {CustomerTables} from '../customers/tables';
import type {CustomerToolTables} from '../customers/tools/tables';
import type {LearningTables} from '../learning/tables';
import type {MailTables} from '../mail/tables';
import type {MediaTables} from '../media/tables';
import type {NoteTables} from '../notes/tables';
import type {ObjectiveTables} from '../objectives/tables';
import type {ReportTables} from '../reports/tables';
import type {TalkTables} from '../talk/tables';
import type {TaskTables} from '../tasks/tables';

export interface Tables
  extends
    AccountTables,
    CompanyTables,
    MediaTables,
    MailTables,
    AttendanceTables,
    ApprovalTables,
    CustomerTables,
    CustomerToolTables,
    TaskTables,
    ReportTables,
    AnnouncementTables,
    ObjectiveTables,
    TalkTables,
    NoteTables,
    LearningTables {
  migrations: {name: string};
  allowances: {name: string; used: number; resetsAt: number};
}
