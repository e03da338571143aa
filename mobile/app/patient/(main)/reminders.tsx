export { RemindersScreen as default } from '@/components/reminder/RemindersScreen';
