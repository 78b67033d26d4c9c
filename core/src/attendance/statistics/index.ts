export * from './api';
export * from './hours';
export * from './marks';
export * from './today';
export * from './trend';
