export { MedicationsScreen as default } from '@/components/medication/MedicationsScreen';
