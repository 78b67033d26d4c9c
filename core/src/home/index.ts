export * from './api';
export * from './reminder';
