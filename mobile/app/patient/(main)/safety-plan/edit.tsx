export { EditSafetyPlanScreen as default } from '@/components/safety-plan/EditSafetyPlanScreen';
