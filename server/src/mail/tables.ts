export interface MailRow {
  id: string;
  /** A `Mail` as JSON. The row is deleted once it is sent. */
  message: string;
  attempts: number;
  nextTryAt: number;
  giveUpAt: number;
}

export interface MailTables {
  mails: MailRow;
}
