export { PortalHomeRedirect as default } from '@/components/session/PortalHomeRedirect';
