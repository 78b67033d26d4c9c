export * from './api';
export * from './marks';
export * from './today';
export * from './trend';
