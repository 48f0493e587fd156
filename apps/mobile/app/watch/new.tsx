export { WatchEditor as default } from '@/features/watches';
