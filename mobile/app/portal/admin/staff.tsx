export { StaffPage as default } from '@/components/admin/staff/StaffPage';
