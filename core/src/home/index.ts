export * from './agenda';
export * from './api';
export * from './reminder';
