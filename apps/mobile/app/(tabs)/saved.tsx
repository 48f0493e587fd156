export { SavedTab as default } from '@/features/saved';
