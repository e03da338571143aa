export { PatientDetailPage as default } from '@/components/patient-detail/PatientDetailPage';
