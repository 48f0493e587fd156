import type { Socket } from 'socket.io-client';

export const useSocketEvent = <Payload>(_name: string, _handler: (payload: Payload) => void): void => {};
export const useSocketConnect = (_handler: () => void): void => {};
export const currentSocket = (): Socket | null => null;
