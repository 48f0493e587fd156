export * from './cards';
export * from './photo-path';
