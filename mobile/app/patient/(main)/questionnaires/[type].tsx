export { QuestionnaireScreen as default } from '@/components/questionnaire/QuestionnaireScreen';
