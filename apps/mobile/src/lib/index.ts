export * from './clamp';
export * from './motion';
export * from './online';
export * from './settled';
export * from './window';
