import { listUnreadMessages } from '@seaglass/domain/message';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

export function useUnreadMessageCount(): number {
  const { message, patientId } = usePatientStores();
  return listUnreadMessages(useLiveData(message.unreadMessages).data ?? [], patientId).length;
}
