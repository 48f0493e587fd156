import { clsx } from 'clsx';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Icon, Tap, Text } from '@/ui';
import { PULSE, TABS } from './destinations';

const [SEARCH, SAVED, WATCHES, CONCIERGE, PROFILE] = TABS;

export function TopNavigation(): ReactElement {
  const t = useT();
  const section = `/${usePathname().split('/')[1]}`;
  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      className="h-16 flex-row items-center gap-1 border-b border-line px-4"
    >
      <Tap href="/" className="mr-6 h-11 flex-row items-center gap-2.5 rounded-control">
        <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-action">
          <Icon name="home" size={17} />
        </View>
        <Text variant="title" weight="bold">
          {t('common.appName')}
        </Text>
      </Tap>
      {[SEARCH, SAVED, WATCHES, CONCIERGE, PULSE, PROFILE].map(({ name, href, icon }) => {
        const current = href === section;
        return (
          <Tap
            key={name}
            href={href}
            aria-current={current ? 'page' : undefined}
            className={clsx(
              'h-11 flex-row items-center gap-2 rounded-full px-3.5',
              current ? 'bg-tint' : 'hover:bg-card',
              name === 'profile' && 'ml-auto',
            )}
          >
            <Icon name={current ? icon : `${icon}-outline`} size={18} tone={current ? 'link' : 'muted'} />
            <Text variant="label" weight="semibold" tone={current ? 'link' : 'muted'}>
              {t(`tabs.${name}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
