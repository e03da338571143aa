export { PatientListPage as default } from '@/components/patient-list/PatientListPage';
