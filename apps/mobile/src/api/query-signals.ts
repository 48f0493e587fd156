import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from './client';

/** Tells the query cache when the phone is online and when the app is in front. */
export function followDevice(): void {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityMethod: 'GET',
    // Any answer shows that the network works. A failing server gets the Retry row, not the offline banner.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
