export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** An iCalendar attachment. */
  calendarEvent?: { method: 'PUBLISH' | 'REQUEST' | 'CANCEL'; content: string };
}

export interface EmailSender {
  /** Rejects unless the mail server has accepted the message. */
  send(email: Email): Promise<void>;
}
