export { PortalSessionLayout as default } from '@/components/session/PortalSessionLayout';
