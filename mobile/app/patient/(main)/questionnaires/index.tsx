export { QuestionnaireListScreen as default } from '@/components/questionnaire/QuestionnaireListScreen';
