import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/** Sends a request as it is written, where `fetch` would mend or refuse it. */
export function rawRequest(url, { method = 'GET', path, headers = {}, body = undefined, ...options }) {
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  return new Promise((resolve, reject) => {
    const answered = async (response) => {
      const bytes = await buffer(response);
      const zipped = response.headers['content-encoding'] === 'gzip' && response.statusCode !== 206 && bytes.length > 0;
      return {
        status: response.statusCode,
        headers: response.headers,
        text: String(zipped ? gunzipSync(bytes) : bytes),
      };
    };
    request(url, { method, path, headers: { ...length, ...headers }, ...options }, (response) =>
      resolve(answered(response)),
    )
      .on('error', reject)
      .end(body);
  });
}
