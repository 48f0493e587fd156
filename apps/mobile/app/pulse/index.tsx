export { PulseScreen as default } from '@/features/pulse';
