export * from './online';
export * from './settled';
export * from './window';
