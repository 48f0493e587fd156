export { GoogleReturn } from './google-return';
export { SignInSheet } from './sign-in-sheet';
