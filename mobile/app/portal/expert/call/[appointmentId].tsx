export { ExpertCallPage as default } from '@/components/call/ExpertCallPage';
