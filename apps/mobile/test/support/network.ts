import axios, { AxiosError } from 'axios';

let connected = true;
const listeners = new Set();
const state = () => ({ isConnected: connected, isInternetReachable: connected });

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};

export const adapter = (config) =>
  connected ? axios.getAdapter('http')(config) : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

/** Airplane mode: calls fail, and the phone says that it has no network. */
export function setConnected(value) {
  connected = value;
  for (const listener of listeners) listener(state());
}
