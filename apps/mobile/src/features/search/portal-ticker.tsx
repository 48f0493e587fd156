import { withSeparators } from '@haabaan/core/money';
import { useIsFocused } from 'expo-router';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePortals } from '@/api/listings';
import { useT } from '@/i18n';
import { useReducedMotion } from '@/lib';
import { colors } from '@/theme';
import { Tap, Text } from '@/ui';
import { Marquee } from './marquee';

const MS_PER_POINT = 35;
const CLEAR = `${colors.page}00`;

/** The portals that the listings come from, scrolling by. A press stops and starts it. */
export function PortalTicker(): ReactElement {
  const t = useT();
  const portals = usePortals().data?.items ?? [];
  const window = useWindowDimensions();
  const focused = useIsFocused();
  const [paused, setPaused] = useState(useReducedMotion());
  const [lap, setLap] = useState(0);
  if (portals.length === 0) return <View className="h-11 flex-1" />;

  const copies = lap > 0 ? Math.ceil(window.width / lap) + 1 : 1;
  return (
    <View testID="ticker" className="h-11 flex-1 flex-row items-center">
      <Text variant="caption" tone="muted" className="pr-1">
        {t('search.sources')}
      </Text>
      <View className="flex-1">
        {/* Only a scroll view lets a row grow past the screen's edge. */}
        <ScrollView horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
          <Marquee distance={lap} durationMs={lap * MS_PER_POINT} moving={lap > 0 && focused && !paused}>
            {Array.from({ length: copies }, (_, copy) => (
              <View
                key={copy}
                aria-hidden={copy > 0}
                className="flex-row"
                onLayout={({ nativeEvent: { layout } }) => copy === 0 && layout.width > 0 && setLap(layout.width)}
              >
                {portals.map(({ name, listingCount }) => (
                  <View key={name} className="flex-row items-center gap-1.5 pl-5">
                    <Text variant="caption" weight="semibold" tone="muted">
                      {name}
                    </Text>
                    <Text variant="caption" tone="muted">
                      {withSeparators(listingCount)}
                    </Text>
                  </View>
                ))}
              </View>
            ))}
          </Marquee>
        </ScrollView>
        <LinearGradient
          colors={[colors.page, CLEAR, CLEAR, colors.page]}
          locations={[0.01, 0.1, 0.9, 1]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Tap
        still
        aria-label={t(paused ? 'search.playTicker' : 'search.pauseTicker')}
        onPress={() => setPaused(!paused)}
        className="absolute inset-0"
      />
    </View>
  );
}
