export * from './delivery-status';
export * from './message';
export * from './thread';
