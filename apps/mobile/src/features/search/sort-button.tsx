import { SORTS, type Sort } from '@haabaan/core/filters';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Button, Icon, Row, Sheet } from '@/ui';

export function SortButton({ sort, onChange }: { sort: Sort; onChange: (sort: Sort) => void }): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const label = t(`search.${sort}`);
  return (
    <>
      <Button
        small
        kind="quiet"
        icon="swap-vertical"
        label={label}
        aria-label={`${t('search.sort')}: ${label}`}
        onPress={() => setOpen(true)}
      />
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
