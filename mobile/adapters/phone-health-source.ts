// iOS takes phone-health-source.ios.ts, so each bundle holds only its own platform's library.
export { healthConnectSource as phoneHealthSource } from './health-connect-source';
