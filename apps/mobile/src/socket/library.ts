import { io } from 'socket.io-client';

export const loadSocketLibrary = async (): Promise<typeof io> => io;
