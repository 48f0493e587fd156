import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { chooseLanguage, useLanguage, useT } from '@/i18n';
import { focusScreen, Icon, SkipLink, Tap, Text, type IconName, type TapProps } from '@/ui';
import { PULSE, TABS } from './destinations';

const [SEARCH, SAVED, WATCHES, CONCIERGE, PROFILE] = TABS;

/** Pages that belong under a destination with another address. */
const PARENTS: Record<string, string> = { '/compare': SAVED.href, '/watch': WATCHES.href, '/thread': CONCIERGE.href };

interface ItemProps extends TapProps {
  label: string;
  icon: IconName;
  current?: boolean;
}

function Item({ label, icon, current, className, ...tap }: ItemProps): ReactElement {
  const tone = current ? 'link' : 'muted';
  return (
    <Tap
      {...tap}
      aria-current={current ? 'page' : undefined}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-full px-3',
        current ? 'bg-tint' : 'hover:bg-card',
        className,
      )}
    >
      <View className="max-lg:hidden">
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <Text variant="label" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Tap>
  );
}

export function TopNavigation(): ReactElement {
  const t = useT();
  const other = useLanguage() === 'th' ? 'en' : 'th';
  const section = `/${usePathname().split('/')[1]}`;
  const link = ({ name, href, icon }: (typeof TABS)[number] | typeof PULSE): ReactElement => {
    const current = href === (PARENTS[section] ?? section);
    return (
      <Item
        key={name}
        href={href}
        label={t(`tabs.${name}`)}
        icon={current ? icon : `${icon}-outline`}
        current={current}
      />
    );
  };
  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      className="min-h-16 flex-row flex-wrap content-center items-center gap-x-1 border-b border-line px-4 py-2"
    >
      <SkipLink label={t('shell.skip')} onPress={focusScreen} />
      <Tap href="/" className="mr-3 min-h-11 flex-row items-center gap-2.5 rounded-control">
        <Image source="/icon.svg" accessibilityLabel="" style={{ width: 32, height: 32, borderRadius: 9 }} />
        <Text variant="title" weight="bold">
          {t('common.appName')}
        </Text>
      </Tap>
      {[SEARCH, SAVED, WATCHES, CONCIERGE, PULSE].map(link)}
      <Item
        icon="globe-outline"
        label={t(`profile.${other}`)}
        className="ml-auto"
        onPress={() => chooseLanguage(other)}
      />
      {link(PROFILE)}
    </View>
  );
}
