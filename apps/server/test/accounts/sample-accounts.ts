// These need only `server.call`, so the browser tests and the phone tests use them too.

/** Signs in to a sample account as the app does. */
export async function signInAs(server, account = 'Nok', extra = {}) {
  const { body } = await server.call('POST', '/auth/sample-token', { account });
  return server.call('POST', '/auth/google', { ...body, ...extra });
}

/** Calls the API as another device of a sample account: `call(method, path, body)`. */
export async function callerFor(server, account = 'Nok') {
  const { accessToken } = (await signInAs(server, account)).body;
  return (method, path, body = undefined) =>
    server.call(method, path, body, { authorization: `Bearer ${accessToken}` });
}

export async function eraseSampleAccounts(server) {
  for (const account of ['Nok', 'Alex']) await (await callerFor(server, account))('DELETE', '/me');
}
