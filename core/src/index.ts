export * from './api/fields';
export * from './api/range';
export * from './api/refusal';
export * from './api/route';
export * from './api/text';
export * from './api/validation';
