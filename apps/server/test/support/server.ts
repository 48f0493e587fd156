import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApplication } from '../../src/application';
import { sessions, users } from '../../src/db/schema/accounts';
import { signAccessToken } from '../../src/http/session';
import { openRuntime } from '../../src/runtime';
import { readSettings } from '../../src/settings';
import { createDatabase, POSTGRES_URL } from './database';
import { createFaults } from './faults';
import { seedListings } from './seed';

/** Calls the API at `url`. The result holds the parsed body. */
export function caller(url, token = undefined) {
  return async (method, path, body = undefined, headers = {}) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };
}

/** The real server, listening on loopback, on an empty in-memory store or an empty PostgreSQL database. */
export async function startTestServer(environment = {}, { features = [] } = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
  const sourcesFile = join(dir, 'sources.json');
  await writeFile(sourcesFile, '[]');
  const database = POSTGRES_URL && !environment.DATABASE_URL ? await createDatabase() : null;
  const settings = readSettings({
    DATA_DIR: dir,
    SOURCES_FILE: sourcesFile,
    DATABASE_URL: database?.url,
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  let fixedTime = null;
  const now = () => new Date(fixedTime ?? Date.now());
  const runtime = await openRuntime(settings, settings.databaseUrl ? { url: settings.databaseUrl } : 'memory', now);
  const { services } = runtime;
  const faults = createFaults();
  const app = await createApplication(runtime, [faults.feature, ...features]);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  settings.port = app.server.address().port;
  if (!environment.PUBLIC_URL) settings.publicUrl = url;

  return {
    url,
    dir,
    sourcesFile,
    app,
    services,
    faults,
    drain: runtime.drain,
    call: caller(url),
    /** Stops the server's clock at a time, or with null lets it run again. */
    setTime: (time) => void (fixedTime = time),
    seed: (homes) => seedListings(services, homes),
    /** A new member with a session, without going through sign-in. */
    async member(fields = {}) {
      const [user] = await services.db
        .insert(users)
        .values({ authSubject: crypto.randomUUID(), displayName: 'Nok', ...fields })
        .returning();
      const [session] = await services.db.insert(sessions).values({ userId: user.id }).returning();
      const token = () => signAccessToken(services, { id: user.id, sessionId: session.id });
      // Signed for each call, so that moving the clock signs nobody out.
      return { id: user.id, token, call: async (...args) => caller(url, await token())(...args) };
    },
    async close() {
      await runtime.drain();
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await runtime.close();
      await database?.drop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
