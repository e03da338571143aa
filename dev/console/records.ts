export interface MailRecord {
  to: string[];
  subject: string;
  text: string;
  html: string | null;
  attachments: { filename: string | null; contentType: string; content: string }[];
  receivedAt: number;
}

export interface PushRecord {
  userId: string;
  title: string;
  body: string;
  data?: unknown;
  receivedAt: number;
}

const MAX_RECORD_COUNT = 1000;

/** Keeps `records` newest first, and bounded. */
export function addRecord<T>(records: T[], record: T): void {
  records.unshift(record);
  records.splice(MAX_RECORD_COUNT);
}
