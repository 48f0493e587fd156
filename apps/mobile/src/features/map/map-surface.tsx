import { degreesPerPoint, zoomShowing } from '@haabaan/core/map';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useT } from '@/i18n';
import { useReducedMotion } from '@/lib';
import { colors } from '@/theme';
import { Blank } from '@/ui';
import type { Camera } from './camera';
import { PinBadge } from './pin-badge';
import type { MapPin, MapSurfaceProps } from './surface';

const MIDDLE = { x: 0.5, y: 0.5 };

function regionOf({ lat, lng, zoom }: Camera, width: number): Region {
  // A map shows at least the region given, so one this flat is fitted by its width alone.
  const longitudeDelta = width * degreesPerPoint(zoom);
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function PinMarker({ pin }: { pin: MapPin }): ReactElement {
  // Android redraws a tracked marker on every frame, so tracking stops once the badge has been drawn.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDrawn, 500, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={MIDDLE}
      zIndex={Number(!!pin.selected)}
      tracksViewChanges={!drawn}
      stopPropagation
      accessibilityLabel={pin.action?.label}
      onPress={pin.action?.onPress}
    >
      <PinBadge pin={pin} />
    </Marker>
  );
}

export function MapSurface({ camera, pins, label, embedded, onViewport, onPress }: MapSurfaceProps): ReactElement {
  const t = useT();
  const map = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const calm = useReducedMotion();
  useEffect(() => map.current?.animateToRegion(regionOf(camera, width), calm ? 1 : 350), [camera, width, calm]);

  // Google's map view ends the app when the build has no key for it.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapsKey === false) {
    return <Blank icon="map-outline" title={t('map.missing')} />;
  }
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera, width)}
      userInterfaceStyle="dark"
      loadingEnabled
      loadingBackgroundColor={colors.card}
      scrollEnabled={!embedded}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onViewport?.({
          south: latitude - latitudeDelta / 2,
          west: longitude - longitudeDelta / 2,
          north: latitude + latitudeDelta / 2,
          east: longitude + longitudeDelta / 2,
          zoom: zoomShowing(longitudeDelta, width),
        })
      }
    >
      {pins.map((pin) => (
        <PinMarker key={`${pin.key} ${pin.text} ${pin.selected}`} pin={pin} />
      ))}
    </MapView>
  );
}
