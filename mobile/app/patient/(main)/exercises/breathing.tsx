export { BreathingScreen as default } from '@/components/exercise/BreathingScreen';
