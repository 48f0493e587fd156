import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { io } from 'socket.io-client';

export * from './sample-accounts';

/** A connected socket that keeps every event as `[name, payload]`. Rejects with the server's reason. */
export function listen(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  const ended = new Promise((resolve) => socket.on('disconnect', resolve));
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({ socket, events, ended })).on('connect_error', reject);
  });
}

export const CLIENT_ID = 'website.apps.googleusercontent.com';

/** Publishes keys on loopback in the form that Google does, and signs ID tokens with them. */
export async function startKeyServer() {
  let current;
  let down = false;
  const rotate = async () => {
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    const kid = crypto.randomUUID();
    current = { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' } };
  };
  await rotate();
  const http = createServer((_, response) => {
    response.writeHead(down ? 500 : 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ keys: [current.jwk] }));
  });
  await new Promise((resolve) => http.listen(0, '127.0.0.1', resolve));
  return {
    environment: {
      GOOGLE_CLIENT_IDS: `${CLIENT_ID},phone.apps.googleusercontent.com`,
      GOOGLE_JWKS_URL: `http://127.0.0.1:${http.address().port}/certs`,
    },
    rotate,
    setDown: (value) => void (down = value),
    idToken: (claims = {}, key = current.privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: CLIENT_ID,
        sub: '1001',
        name: 'สมชาย ใจดี',
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: current.kid })
        .sign(key),
    close: () => http.close().closeAllConnections(),
  };
}
