export { ImportPage as default } from '@/components/admin/import/ImportPage';
