export interface ReportScheduleRow {
  userId: string;
  /** Null where the reminder is off. */
  weekday: number | null;
  /** Reminders up to and including this date are done with. */
  clearedOn: string;
}

export interface CustomerToolTables {
  customerReportSchedules: ReportScheduleRow;
}
