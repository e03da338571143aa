export { MessagesScreen as default } from '@/components/message/MessagesScreen';
