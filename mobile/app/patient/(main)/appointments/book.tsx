export { BookAppointmentScreen as default } from '@/components/appointment/BookAppointmentScreen';
