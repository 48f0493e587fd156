import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { ServerData } from '@/api/query-provider';
import { useLanguage } from '@/i18n';
import { useDesktop } from '@/lib';
import { colors, typefaces } from '@/theme';
import { ConfirmHost, GestureRoot, iconFont, ToastHost } from '@/ui';
import { useKeys } from './keys';
import { keepOfflineCopy } from './offline-copy';
import { OfflineStrip } from './offline-strip';
import { TopNavigation } from './top-navigation';

const FONTS = { ...typefaces, ...iconFont };
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };

void SplashScreen.preventAutoHideAsync();

/** What surrounds every screen. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const desktop = useDesktop();
  useKeys();
  const [loaded, failure] = useFonts(FONTS);
  // The router puts a navigator into the browser's history only if it mounts after the router itself. Otherwise Back
  // to the first page would build it anew, losing its scroll position.
  const [routerUp, setRouterUp] = useState(Platform.OS !== 'web');
  useEffect(() => setRouterUp(true), []);
  const ready = (loaded || !!failure) && routerUp;

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    keepOfflineCopy();
  }, [ready]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="light" />
      <ThemeProvider value={THEME}>
        <ServerData>
          {ready && (
            <>
              <OfflineStrip />
              {desktop && <TopNavigation />}
              <View role="main" className="flex-1">
                {children}
              </View>
              <ToastHost />
              <ConfirmHost />
            </>
          )}
        </ServerData>
      </ThemeProvider>
    </GestureRoot>
  );
}
