export { GoogleReturn as default } from '@/features/sign-in';
