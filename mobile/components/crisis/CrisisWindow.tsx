// Android and browsers stack a later modal above an earlier one. See CrisisWindow.ios.tsx.
export { SheetWindow as CrisisWindow } from '@/components/ui/SheetWindow';
