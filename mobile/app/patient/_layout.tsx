export { PatientSessionLayout as default } from '@/components/session/PatientSessionLayout';
