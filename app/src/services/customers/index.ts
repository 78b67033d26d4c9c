export * from './detail';
export * from './lists';
export * from './own';
export * from './queued';
export * from './writes';
