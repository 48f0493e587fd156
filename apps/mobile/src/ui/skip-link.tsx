import type { ReactElement } from 'react';
import { Button } from './button';

/** A keyboard's way past a long run of controls. It shows only while it has the focus. */
export function SkipLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Button
      small
      label={label}
      onPress={onPress}
      className="pointer-events-none absolute left-3 top-2.5 z-50 opacity-0 focus:opacity-100"
    />
  );
}
