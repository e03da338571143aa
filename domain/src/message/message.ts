export const MESSAGE_MAX_LENGTH = 4000;

/** The sender creates it with `readAt: null`. Only the server sets `readAt`. */
export interface Message {
  id: string;
  patientId: string;
  threadPatientId: string;
  senderId: string;
  body: string;
  createdAt: number;
  readAt: number | null;
}
