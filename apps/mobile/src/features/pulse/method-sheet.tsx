import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Button, IconButton, Sheet, Text } from '@/ui';

const TOPICS = ['asking', 'week', 'median', 'same', 'activity', 'gaps'] as const;

/** The "How we count" button and its sheet. */
export function HowWeCount(): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const button = { icon: 'help-circle-outline', label: t('pulseMethod.title'), onPress: () => setOpen(true) } as const;
  return (
    <>
      {useDesktop() ? <Button {...button} small kind="quiet" /> : <IconButton {...button} className="-mr-2" />}
      <Sheet open={open} onClose={() => setOpen(false)} title={button.label}>
        {/* A keyboard can scroll only what holds the focus. */}
        <View tabIndex={0} className="gap-4">
          {TOPICS.map((topic) => (
            <View key={topic} className="gap-0.5">
              <Text variant="callout" weight="semibold" level={3}>
                {t(`pulseMethod.${topic}`)}
              </Text>
              <Text variant="label" tone="muted">
                {t(`pulseMethod.${topic}_text`)}
              </Text>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}
