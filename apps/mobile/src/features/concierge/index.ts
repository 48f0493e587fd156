export { useAskConcierge } from './open-thread';
export { ThreadList } from './thread-list';
export { ThreadScreen } from './thread-screen';
