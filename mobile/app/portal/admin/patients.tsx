export { AdminPatientsPage as default } from '@/components/admin/patients/AdminPatientsPage';
