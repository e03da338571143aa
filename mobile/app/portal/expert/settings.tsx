export { ExpertSettingsPage as default } from '@/components/staff-settings/ExpertSettingsPage';
