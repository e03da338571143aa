export { JournalEditorScreen as default } from '@/components/journal/JournalEditorScreen';
