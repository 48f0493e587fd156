import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePulse } from '@/api/pulse';
import { useMember, whenSignedIn } from '@/auth';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { metrics } from '@/theme';
import { Button, Screen, Text } from '@/ui';
import { useViewing } from './address';
import { AreaCard } from './area-card';
import { DownloadButton } from './download-button';
import { HowWeCount } from './method-sheet';
import { PulseFrame } from './pulse-frame';

const NARROWEST_CARD = 360;

export function PulseScreen(): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const columns = Math.max(1, Math.floor(Math.min(useWindowDimensions().width, metrics.widePage) / NARROWEST_CARD));
  const favourites = useMember()?.favouriteAreas ?? [];
  const [{ week }] = useViewing();
  const query = usePulse({ week, areas: favourites });

  const controls = (
    <View className="flex-row items-center gap-2">
      <Text variant="note" tone="muted" className="flex-1">
        {t(favourites.length > 0 ? 'pulse.yours' : 'pulse.busiest')}
      </Text>
      <Button
        small
        kind="quiet"
        icon="star-outline"
        cramped="label"
        label={t('pulse.chooseAreas')}
        className={desktop ? undefined : '-mr-3'}
        onPress={() => whenSignedIn(() => router.push('/pulse/favourites'))}
      />
    </View>
  );
  return (
    <Screen scroll title={t('tabs.pulse')} back={!desktop} width="wide" actions={<HowWeCount />}>
      <PulseFrame query={query} controls={controls}>
        {(pulse) => (
          <>
            <View className="-m-2 flex-row flex-wrap">
              {pulse.areas.map((area) => (
                <View key={area.place} className="p-2" style={{ width: `${Math.floor(1e4 / columns) / 100}%` }}>
                  <AreaCard area={area} week={week} />
                </View>
              ))}
            </View>
            <View className="items-center">
              <DownloadButton week={pulse.week} areas={pulse.areas.map(({ place }) => place)} />
            </View>
          </>
        )}
      </PulseFrame>
    </Screen>
  );
}
