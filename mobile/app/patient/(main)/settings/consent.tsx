export { ConsentHistoryScreen as default } from '@/components/settings/ConsentHistoryScreen';
