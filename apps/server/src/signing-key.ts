import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

/** The operator's key or, outside production, one made for this install on its first start. */
export async function loadSigningKey({ signingKey, dataDir }: Settings): Promise<Uint8Array> {
  if (signingKey) return Buffer.from(signingKey);
  const file = join(dataDir, 'signing.key');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(file, randomBytes(32).toString('base64'), { flag: 'wx', mode: 0o600 }).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  return readFile(file);
}
