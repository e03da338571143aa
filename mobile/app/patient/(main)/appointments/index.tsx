export { AppointmentsScreen as default } from '@/components/appointment/AppointmentsScreen';
