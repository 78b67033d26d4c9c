export * from './correction';
export * from './next';
export * from './reminders';
