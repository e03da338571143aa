/** Readable and writable by the two participants while the appointment is `in_progress`. */
export interface SignalingMessage {
  id: string;
  patientId: string;
  senderId: string;
  /** JSON of one negotiation step, at most 50,000 characters. */
  payload: string;
  createdAt: number;
}
