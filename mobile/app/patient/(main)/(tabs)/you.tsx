export { YouScreen as default } from '@/components/you/YouScreen';
