export { ThreadList as default } from '@/features/concierge';
