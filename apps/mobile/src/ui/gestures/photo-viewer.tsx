import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoAddress } from '@/api/listings';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { IconButton } from '../button';
import { useTopInset } from '../screen';
import { Text } from '../text';
import { useDeskControls } from './desk-controls';
import { Filmstrip } from './filmstrip';
import { PhotoStage } from './photo-stage';
import { useZoom, type Size } from './use-zoom';

function useAspect(path: string): number {
  const [aspect, setAspect] = useState(3 / 2);
  useEffect(() => {
    Image.getSize(
      photoAddress(path, 'card'),
      (width, height) => setAspect(width / height),
      () => {},
    );
  }, [path]);
  return aspect;
}

interface Props {
  photos: string[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, first, onClose }: Props): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const top = useTopInset();
  const { bottom } = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [chosen, setChosen] = useState(first);
  const index = clamp(chosen, 0, photos.length - 1);
  const zoom = useZoom(size, useAspect(photos[index]!));
  const choose = (next: number): void => {
    zoom.zoomTo(1);
    setChosen(next);
  };
  const onStep = (step: number): void => choose(index + step);
  useDeskControls({ frame, zoom, onStep, onClose });

  const arrow = (step: 1 | -1): ReactElement => (
    <IconButton
      kind="filled"
      icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
      label={t(step > 0 ? 'listings.nextPhoto' : 'listings.previousPhoto')}
      disabled={!photos[index + step]}
      className={clsx('absolute top-1/2 -mt-[22px]', step > 0 ? 'right-4' : 'left-4')}
      onPress={() => onStep(step)}
    />
  );
  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="flex-row items-center p-2">
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text variant="callout" weight="semibold" level={1} aria-live="polite" className="flex-1 text-center">
          {t('detail.photo', { number: index + 1, total: photos.length })}
        </Text>
        <IconButton
          icon={zoom.zoomed ? 'contract-outline' : 'expand-outline'}
          label={t(zoom.zoomed ? 'map.zoomOut' : 'map.zoomIn')}
          onPress={() => zoom.zoomTo(zoom.zoomed ? 1 : 2.5, { eased: true })}
        />
      </View>
      <View
        ref={frame}
        testID="photo-frame"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      >
        {size.width > 0 && <PhotoStage photos={photos} index={index} width={size.width} zoom={zoom} onStep={onStep} />}
        {desktop && photos.length > 1 && (
          <>
            {arrow(-1)}
            {arrow(1)}
          </>
        )}
      </View>
      {photos.length > 1 && <Filmstrip photos={photos} index={index} width={size.width} onChoose={choose} />}
    </View>
  );
}
