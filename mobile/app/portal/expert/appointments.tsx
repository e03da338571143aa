export { AppointmentQueuePage as default } from '@/components/appointment-queue/AppointmentQueuePage';
