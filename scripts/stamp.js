import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

function hashInto(hash, path) {
  const full = join(ROOT, path);
  if (!existsSync(full)) return;
  if (statSync(full).isDirectory()) for (const name of readdirSync(full).sort()) hashInto(hash, `${path}/${name}`);
  else hash.update(path).update(readFileSync(full));
}

/** Does `work` unless the stamp shows that it was last done on these very inputs. */
export async function unlessCurrent(stamp, inputs, work) {
  const hash = createHash('sha256');
  for (const input of inputs) hashInto(hash, input);
  const digest = hash.digest('hex');
  const file = join(ROOT, stamp);
  if (existsSync(file) && readFileSync(file, 'utf8') === digest) return;
  await work();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, digest);
}
