export { WatchesTab as default } from '@/features/watches';
