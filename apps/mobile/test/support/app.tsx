import { render } from '@testing-library/react-native';
import { join } from 'node:path';
import { setConnected } from './network';
import { startServerProcess } from './server';

/**
 * One server for a test file. The app reads the server's address when it is first loaded,
 * so a test file that needs a module of the app requires it inside a test, not at the top.
 */
export function setUpApp(environment = {}) {
  let running;
  const app = {
    server: undefined,
    /** Renders the real routes. A second launch finds only what the first one stored. */
    launch(path = '/', { language = 'en' } = {}) {
      quit();
      const { ExpoRoot } = require('expo-router');
      const { getMockContext } = require('expo-router/build/testing-library/mock-config');
      require('@/i18n').chooseLanguage(language);
      running = render(<ExpoRoot context={getMockContext(join(__dirname, '../../app'))} location={path} />);
    },
    pathname: () => require('expo-router/build/global-state/router-store').store.getRouteInfo().pathname,
  };

  function quit() {
    running?.unmount();
    running = undefined;
    require('@/api/query-client').queryClient.clear();
  }

  beforeAll(async () => {
    app.server = await startServerProcess(environment);
    process.env.EXPO_PUBLIC_SERVER_URL = app.server.url;
    process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  });
  afterEach(async () => {
    quit();
    setConnected(true);
    await app.server.faults.clear();
    // The query cache writes itself out a moment after its last change.
    await new Promise((resolve) => setTimeout(resolve, 600));
    const { cache, preferences } = require('@/storage');
    for (const store of [cache, preferences]) store.clearAll();
  });
  afterAll(() => app.server?.close());
  return app;
}
