export { AssignmentsPage as default } from '@/components/admin/assignments/AssignmentsPage';
