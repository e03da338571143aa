export { NotFoundPage as default } from '@/components/portal/NotFoundPage';
