export * from './adding';
export * from './detail';
export * from './lists';
export * from './own';
export * from './queued';
export {isUnsent} from './unsent';
export * from './writes';
