import { clsx } from 'clsx';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { useDesktop, useOnline, useTabsClearance } from '@/lib';
import { metrics } from '@/theme';
import { IconButton } from './button';
import { useScreenFocus } from './focus';
import { mark } from './mark';
import { Text } from './text';

/** Goes back, or to `fallback` when this screen was opened by a link. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The height of the status bar, unless the offline banner already covers it. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useOnline() ? top : 0;
}

interface Props extends PropsWithChildren {
  /** The heading, and the browser tab's title. */
  title: string;
  /** Shows a back button. A path says where it leads when there is nothing to go back to. */
  back?: boolean | string;
  actions?: ReactNode;
  /** Scrolls the content inside the page margin. Leave it off for a list that scrolls by itself. */
  scroll?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** How wide the content grows on a desktop. */
  width?: 'narrow' | 'wide' | 'full';
  /** No header and no top inset: the screen draws its own, with a level 1 heading. */
  bare?: boolean;
}

export function Screen({
  title,
  back,
  actions,
  scroll,
  footer,
  width = 'narrow',
  bare,
  children,
}: Props): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const focused = useIsFocused();
  const top = useTopInset();
  const insets = useSafeAreaInsets();
  const clearance = useTabsClearance();
  const column = { maxWidth: { narrow: metrics.narrowPage, wide: metrics.widePage, full: undefined }[width] };

  const root = useRef<View>(null);
  useScreenFocus(root, focused);

  useEffect(() => {
    if (Platform.OS === 'web' && focused) document.title = `${title} · ${t('common.appName')}`;
  }, [focused, title, t]);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View ref={root} {...mark('screen')} className="flex-1 bg-page" style={{ paddingTop: bare ? 0 : top }}>
        {!bare && (
          <View
            {...mark('heading')}
            className={clsx(
              'w-full flex-row items-center gap-1 self-center px-4 pb-2',
              desktop ? 'min-h-[76px] pt-6' : 'min-h-[60px] pt-2',
            )}
            style={column}
          >
            {!!back && (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                className="-ml-3"
                onPress={() => goBack(back === true ? '/' : back)}
              />
            )}
            <Text variant={back ? 'title' : 'hero'} level={1} numberOfLines={2} className="min-w-0 flex-1">
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
            <View
              className="w-full grow gap-6 self-center px-4 pt-2"
              style={[column, { paddingBottom: footer ? 24 : clearance }]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="w-full flex-1 self-center" style={column}>
            {children}
          </View>
        )}
        {footer && (
          <View className="border-t border-line" style={{ paddingBottom: insets.bottom }}>
            <View className="w-full self-center px-4 py-3" style={column}>
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
