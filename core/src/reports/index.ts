export * from './api';
export * from './due';
export * from './period';
