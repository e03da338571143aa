export { StaffNotificationsPage as default } from '@/components/notification/StaffNotificationsPage';
