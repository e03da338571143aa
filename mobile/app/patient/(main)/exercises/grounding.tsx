export { GroundingScreen as default } from '@/components/exercise/GroundingScreen';
