export { AppointmentDetailScreen as default } from '@/components/appointment/AppointmentDetailScreen';
