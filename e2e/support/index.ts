export * from './page';
export * from './website';
