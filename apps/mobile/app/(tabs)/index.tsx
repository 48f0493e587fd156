export { FindHomes as default } from '@/features/search';
