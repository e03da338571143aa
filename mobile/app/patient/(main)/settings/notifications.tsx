export { NotificationSettingsScreen as default } from '@/components/notification/NotificationSettingsScreen';
