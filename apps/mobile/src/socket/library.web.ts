import type { io } from 'socket.io-client';

/** Guests never download it. */
export const loadSocketLibrary = async (): Promise<typeof io> => (await import('socket.io-client')).io;
