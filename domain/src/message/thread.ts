import { detectCrisisLanguage } from '../crisis';
import type { PatientSummary, ThreadSummary } from '../summary';
import { type Message, PENDING_RECEIVED_AT } from './message';

const PREVIEW_LENGTH = 120;

export function isFromPatient(message: Message): boolean {
  return message.senderId === message.patientId;
}

export function isReceived(message: Message): boolean {
  return message.receivedAt !== PENDING_RECEIVED_AT;
}

/** Oldest first. A device's clock orders only the messages that the server has not yet received. */
export function sortMessages<Item extends Message>(messages: readonly Item[]): Item[] {
  return [...messages].sort(
    (left, right) => left.receivedAt - right.receivedAt || left.createdAt - right.createdAt
  );
}

/** Lists what `readerId` has not read of the other side. All experts are one side. */
export function listUnreadMessages(messages: readonly Message[], readerId: string): Message[] {
  return messages.filter(
    (message) =>
      isReceived(message) &&
      message.readAt === null &&
      isFromPatient(message) !== (readerId === message.patientId)
  );
}

export function summarizeUnreadMessages(
  messages: readonly Message[]
): Pick<ThreadSummary, 'unreadCount' | 'isUrgent'> {
  const unreadMessages = messages.filter(
    (message) => isFromPatient(message) && isReceived(message) && message.readAt === null
  );
  return {
    unreadCount: unreadMessages.length,
    isUrgent: unreadMessages.some(({ body }) => detectCrisisLanguage(body)),
  };
}

/** `messages` must hold every unread message of the thread. */
export function summarizeThread(lastMessage: Message, messages: readonly Message[]): ThreadSummary {
  const characters = [...lastMessage.body.replace(/\s+/g, ' ')];
  return {
    lastMessageAt: lastMessage.receivedAt,
    lastMessagePreview: characters.slice(0, PREVIEW_LENGTH).join(''),
    isLastMessageFromPatient: isFromPatient(lastMessage),
    ...summarizeUnreadMessages(messages),
  };
}

function getInboxRank({ thread }: PatientSummary): number {
  if (thread?.isUrgent) return 0;
  return thread?.unreadCount ? 1 : 2;
}

/** Urgent threads first, then unread ones, the newest first within each; then patients by name. */
export function sortInbox(summaries: readonly PatientSummary[]): PatientSummary[] {
  return [...summaries].sort(
    (left, right) =>
      getInboxRank(left) - getInboxRank(right) ||
      (right.thread?.lastMessageAt ?? 0) - (left.thread?.lastMessageAt ?? 0) ||
      left.displayName.localeCompare(right.displayName)
  );
}
