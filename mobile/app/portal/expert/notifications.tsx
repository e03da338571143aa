export { ExpertNotificationsPage as default } from '@/components/notification/StaffNotificationsPage';
