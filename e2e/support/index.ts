export * from './page';
export * from './review';
export * from './website';
export * from './weight';
