import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop, useTabsOffset } from '@/lib';
import { colors, metrics } from '@/theme';
import { Icon, PassThrough, Tap, Text } from '@/ui';
import { TABS } from './destinations';

export function TabPill({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const t = useT();
  const bottom = useTabsOffset();
  if (useDesktop()) return null;
  return (
    <PassThrough
      role="navigation"
      aria-label={t('shell.navigation')}
      className="absolute inset-x-0 bottom-0 items-center px-4"
      style={{ paddingBottom: bottom }}
    >
      {/* Content fades out under the tabs instead of showing around them. */}
      <View className="pointer-events-none absolute inset-x-0 -top-3 bottom-0">
        <LinearGradient colors={[`${colors.page}00`, `${colors.page}F2`]} locations={[0, 0.7]} style={{ flex: 1 }} />
      </View>
      <View
        role="tablist"
        className="w-full max-w-lg flex-row rounded-full border border-outline bg-card p-1"
        style={{ height: metrics.tabPill }}
      >
        {TABS.map(({ name, href, icon }) => {
          const route = state.routes.find((each) => each.name === (href.slice(1) || 'index'))!;
          const selected = route === state.routes[state.index];
          const open = (): void => {
            // Lists hear this event, and go to their top when their own tab is pressed again.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name, route.params);
          };
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={open}
              className={clsx('flex-auto items-center justify-center rounded-full px-1', selected && 'bg-tint')}
            >
              <Icon name={selected ? icon : `${icon}-outline`} tone={selected ? 'link' : 'muted'} />
              <Text variant="caption" tone={selected ? 'link' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {t(`tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </PassThrough>
  );
}
