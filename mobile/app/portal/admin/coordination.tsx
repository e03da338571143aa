export { CoordinationPage as default } from '@/components/admin/coordination/CoordinationPage';
