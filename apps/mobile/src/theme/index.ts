import './website-styles';

export * from './tokens';
export * from './typefaces';
