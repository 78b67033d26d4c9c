export * from './api';
export * from './money';
export * from './request';
export * from './working';
export * from './proposal';
