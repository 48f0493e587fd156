export * from './page';
export * from './website';
export * from './weight';
