export { PatientCallScreen as default } from '@/components/call/PatientCallScreen';
