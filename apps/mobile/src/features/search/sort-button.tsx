import { SORTS, type Sort } from '@haabaan/core/filters';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useT } from '@/i18n';
import { textScale } from '@/theme';
import { Button, Icon, IconButton, Row, Sheet } from '@/ui';

/** In a narrower window the count and "Save as watch" leave room for the icon alone. */
const ROOM_FOR_LABEL = 430;

export function SortButton({ sort, onChange }: { sort: Sort; onChange: (sort: Sort) => void }): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const label = t(`search.${sort}`);
  const spoken = `${t('search.sort')}: ${label}`;
  const opens = { icon: 'swap-vertical', onPress: () => setOpen(true) } as const;
  const roomy = useWindowDimensions().width >= ROOM_FOR_LABEL * textScale();
  return (
    <>
      {roomy ? (
        <Button small kind="quiet" label={label} aria-label={spoken} {...opens} />
      ) : (
        <IconButton tone="link" kind={sort === 'newest' ? 'plain' : 'filled'} label={spoken} {...opens} />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title={t('search.sort')}>
        <View role="radiogroup" aria-label={t('search.sort')} className="-mx-4">
          {SORTS.map((option) => (
            <Row
              key={option}
              role="radio"
              aria-checked={option === sort}
              label={t(`search.${option}`)}
              tone={option === sort ? 'link' : 'ink'}
              trailing={option === sort && <Icon name="checkmark" tone="link" />}
              onPress={() => {
                setOpen(false);
                onChange(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
