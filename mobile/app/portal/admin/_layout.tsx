export { AdminLayout as default } from '@/components/portal/AdminLayout';
