export { AvailabilityPage as default } from '@/components/availability/AvailabilityPage';
