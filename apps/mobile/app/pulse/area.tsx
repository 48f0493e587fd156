export { AreaScreen as default } from '@/features/pulse';
