import './website-styles';

export { textScale } from './text-scale';
export * from './tokens';
export * from './typefaces';
