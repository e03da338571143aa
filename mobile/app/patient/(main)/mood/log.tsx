export { MoodLogScreen as default } from '@/components/mood/MoodLogScreen';
