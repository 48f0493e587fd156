import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Button, Photo, Tap } from '@/ui';

interface Props {
  photos: string[];
  greyed: boolean;
  onOpen: (index: number) => void;
}

/** The columns beside the cover, by how many photos there are. */
const SIDE_COLUMNS = [
  [],
  [],
  [[1]],
  [[1, 2]],
  [[1], [2, 3]],
  [
    [1, 2],
    [3, 4],
  ],
];

/** A desktop's gallery: the cover, with up to four more beside it. */
export function PhotoMosaic({ photos, greyed, onOpen }: Props): ReactElement {
  const t = useT();
  const total = photos.length;
  if (total === 0) return <Photo path={undefined} className="h-40 rounded-card" />;
  const columns = SIDE_COLUMNS[Math.min(total, SIDE_COLUMNS.length - 1)]!;
  const tile = (index: number): ReactElement => (
    <Tap
      still
      key={index}
      aria-label={t('detail.photo', { number: index + 1, total })}
      className="flex-1 web:hover:opacity-90"
      onPress={() => onOpen(index)}
    >
      <Photo path={photos[index]} size={index === 0 ? 'full' : 'card'} className="pointer-events-none flex-1" />
    </Tap>
  );
  return (
    <View>
      <View
        className={clsx(
          'aspect-[8/3] w-full flex-row gap-2 overflow-hidden rounded-card',
          greyed && 'opacity-60 web:grayscale',
        )}
      >
        <View className="flex-[2]">{tile(0)}</View>
        {columns.map((column) => (
          <View key={column[0]} className="flex-1 gap-2">
            {column.map(tile)}
          </View>
        ))}
      </View>
      {total > 1 && (
        <Button
          small
          kind="secondary"
          icon="images-outline"
          label={t('detail.allPhotos', { count: total })}
          className="absolute bottom-3 right-3"
          onPress={() => onOpen(0)}
        />
      )}
    </View>
  );
}
