export { InboxPage as default } from '@/components/message/InboxPage';
