export * from './dose-reminders';
export * from './plan-reminders';
export * from './reminder';
export * from './reminder-notification';
