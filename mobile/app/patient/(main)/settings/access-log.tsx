export { AccessLogScreen as default } from '@/components/settings/AccessLogScreen';
