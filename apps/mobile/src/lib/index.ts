export * from './back-button';
export * from './clamp';
export * from './motion';
export * from './online';
export * from './script';
export * from './settled';
export * from './window';
