export { MoodHistoryScreen as default } from '@/components/mood-history/MoodHistoryScreen';
