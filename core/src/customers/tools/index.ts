export * from './card';
export * from './importing';
export * from './report';
