import axios, { isAxiosError } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const TIMEOUT_MS = 10_000;

/** A development build that names no server looks for one on the computer that serves its script. */
function phoneServer(): string {
  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return (process.env.EXPO_PUBLIC_SERVER_URL || `http://${computer}:4000`).replace(/\/+$/, '');
}

export const SERVER_URL = Platform.OS === 'web' ? window.location.origin : phoneServer();

/** A call that the server refused, or that got no answer: then `status` is null and `code` is `unreachable`. */
export class CallFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    /** The whole answer, for refusals that carry more, such as a quota. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export interface Credentials {
  /** The bearer token for the next call, or null for a guest. */
  token: () => string | null | Promise<string | null>;
  /** Called once after a 401 with the refused token. Returns the token to repeat the call with, or null to give up. */
  renew: (refused: string) => Promise<string | null>;
  /** Called when the renewed token is refused too. */
  giveUp: (refused: string) => void;
}

let credentials: Credentials | undefined;

export function provideCredentials(source: Credentials): void {
  credentials = source;
}

export interface CallDetails {
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Sends no token and never renews one: for public data, and for signing in. */
  anonymous?: boolean;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

async function send<Answer>(
  method: Method,
  path: string,
  options: CallDetails,
  token?: string | null,
): Promise<Answer> {
  try {
    const { data } = await axios.request<Answer>({
      method,
      url: `${SERVER_URL}/api${path}`,
      params: options.query,
      data: options.body,
      headers: {
        // Without a body axios would still name a form type, which the server refuses.
        ...(options.body === undefined && { 'Content-Type': false }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...options.headers,
      },
      signal: options.signal,
      timeout: TIMEOUT_MS,
      // A Wi-Fi sign-in page answers 200 with HTML. That is no answer from our server.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    if (!response || response.status < 400) throw new CallFailure(null, 'unreachable', error.message);
    const { code = 'server_error', message = error.message } = response.data ?? {};
    throw new CallFailure(response.status, code, message, { ...response.data });
  }
}

const isRefusedToken = (error: unknown): boolean => error instanceof CallFailure && error.status === 401;

/** Calls a path under `/api`. Throws a `CallFailure`. */
export async function call<Answer = void>(method: Method, path: string, options: CallDetails = {}): Promise<Answer> {
  const token = options.anonymous ? null : await credentials?.token();
  try {
    return await send<Answer>(method, path, options, token);
  } catch (error) {
    const renewed = token && isRefusedToken(error) && (await credentials?.renew(token));
    if (!renewed) throw error;
    return send<Answer>(method, path, options, renewed).catch((again: unknown) => {
      if (isRefusedToken(again)) credentials?.giveUp(renewed);
      throw again;
    });
  }
}
