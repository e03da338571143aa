export { AppLockScreen as default } from '@/components/app-lock/AppLockScreen';
