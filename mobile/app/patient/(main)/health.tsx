export { HealthLinkScreen as default } from '@/components/health/HealthLinkScreen';
