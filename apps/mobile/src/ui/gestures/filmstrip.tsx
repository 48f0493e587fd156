import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useT } from '@/i18n';
import { Photo } from '../photo';
import { Tap } from '../tap';

interface Props {
  photos: string[];
  index: number;
  width: number;
  onChoose: (index: number) => void;
}

const FRAME = { width: 72, height: 52 };
const GAP = 8;

export function Filmstrip({ photos, index, width, onChoose }: Props): ReactElement {
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (width > 0) scroller.current?.scrollTo({ x: Math.max(0, (index + 0.5) * (FRAME.width + GAP) - width / 2) });
  }, [index, width]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: GAP, padding: 12 }}
    >
      {photos.map((path, each) => (
        <Tap
          key={each}
          aria-label={t('detail.photo', { number: each + 1, total: photos.length })}
          aria-current={each === index}
          className={clsx('overflow-hidden rounded-lg border-2', each === index ? 'border-ink' : 'border-black')}
          style={FRAME}
          onPress={() => onChoose(each)}
        >
          <Photo path={path} className={clsx('flex-1', each !== index && 'opacity-60')} />
        </Tap>
      ))}
    </ScrollView>
  );
}
