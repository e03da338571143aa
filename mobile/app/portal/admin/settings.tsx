export { AdminSettingsPage as default } from '@/components/admin/settings/AdminSettingsPage';
