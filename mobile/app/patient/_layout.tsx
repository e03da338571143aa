export { CrashScreen as ErrorBoundary } from '@/components/crash/CrashScreen';
export { PatientSessionLayout as default } from '@/components/session/PatientSessionLayout';
