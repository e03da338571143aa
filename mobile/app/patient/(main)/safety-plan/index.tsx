export { SafetyPlanScreen as default } from '@/components/safety-plan/SafetyPlanScreen';
