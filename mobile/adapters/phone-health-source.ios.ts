export { healthKitSource as phoneHealthSource } from './health-kit-source';
