export { ExpertLayout as default } from '@/components/portal/ExpertLayout';
