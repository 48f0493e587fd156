import type { PhotoSize } from '@haabaan/core/listing';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { photoAddress } from '@/api/listings';
import { onOnlineChange } from '@/lib';
import { Icon } from './icon';

interface Props {
  /** One of a listing's `photos`. Without one the fallback shows. */
  path: string | undefined;
  size?: Exclude<PhotoSize, 'blur'>;
  fit?: 'cover' | 'contain';
  /** Leave it out where the text beside the photo says it all. */
  alt?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A photo that fades in over a smaller copy. A large size that fails gives way to the card's, which may be cached. */
export function Photo({ path, size = 'card', fit = 'cover', alt = '', className, style }: Props): ReactElement {
  const [failures, setFailures] = useState<string[]>([]);
  // A photo lost with the signal is asked for again when the signal returns.
  useEffect(() => {
    if (failures.length > 0) return onOnlineChange((online) => online && setFailures([]));
  }, [failures]);
  const sizes = path ? [photoAddress(path, size), photoAddress(path, 'card')] : [];
  const uri = sizes.find((address) => !failures.includes(address));
  return (
    <View
      className={clsx('items-center justify-center overflow-hidden', fit === 'cover' && 'bg-recess', className)}
      style={style}
    >
      {path && uri ? (
        <Image
          source={{ uri }}
          placeholder={{ uri: photoAddress(path, size === 'card' ? 'blur' : 'card') }}
          placeholderContentFit={fit}
          contentFit={fit}
          recyclingKey={path}
          cachePolicy="disk"
          transition={200}
          accessibilityLabel={alt}
          onError={() => setFailures([...failures, uri])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="home-outline" size={32} tone="outline" />
      )}
    </View>
  );
}
