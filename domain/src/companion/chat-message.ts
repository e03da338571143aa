export interface ChatMessage {
  id: string;
  patientId: string;
  role: 'user' | 'assistant';
  /** Base64 AES-256-GCM ciphertext under the patient's data key. */
  content: string;
  createdAt: number;
}
