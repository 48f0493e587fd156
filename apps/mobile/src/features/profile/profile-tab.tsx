import { placeName } from '@haabaan/core/places';
import { LANGUAGE_CHOICES } from '@haabaan/core/vocabulary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useMember, whenSignedIn } from '@/auth';
import { useNotificationPermission } from '@/features/alerts';
import { chooseLanguage, useLanguage, useLanguageChoice, useT } from '@/i18n';
import { Icon, Row, RowGroup, Screen } from '@/ui';
import { AccountRows } from './account-rows';
import { IdentityCard } from './identity-card';

function LanguageRows(): ReactElement {
  const t = useT();
  const chosen = useLanguageChoice();
  return (
    <View role="radiogroup" aria-label={t('profile.language')}>
      <RowGroup title={t('profile.language')}>
        {LANGUAGE_CHOICES.map((choice) => (
          <Row
            key={choice}
            role="radio"
            aria-checked={choice === chosen}
            label={t(`profile.${choice}`)}
            trailing={choice === chosen ? <Icon name="checkmark" tone="link" /> : null}
            onPress={() => chooseLanguage(choice)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function NotificationRow(): ReactElement {
  const t = useT();
  const { status, openSettings } = useNotificationPermission();
  // A page cannot open the browser's settings, so it says where they are.
  const hint = Platform.OS === 'web' ? 'profile.inBrowser' : 'profile.inSettings';
  return (
    <Row
      icon={status === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(`profile.${status}`)}
      detail={t(hint)}
      onPress={Platform.OS === 'web' ? undefined : openSettings}
    />
  );
}

export function ProfileTab(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const member = useMember();
  const areas = member?.favouriteAreas.map((name) => placeName(name, language)).join(', ');
  return (
    <Screen title={t('profile.title')} scroll>
      <IdentityCard />
      <LanguageRows />
      <RowGroup title={t('profile.market')}>
        <Row icon="pulse-outline" label={t('tabs.pulse')} detail={t('profile.pulseDetail')} href="/pulse" />
        <Row
          icon="star-outline"
          label={t('profile.favourites')}
          detail={areas || t('profile.noFavourites')}
          onPress={() => whenSignedIn(() => router.push('/pulse/favourites'))}
        />
      </RowGroup>
      <RowGroup title={t('profile.notifications')}>
        <NotificationRow />
      </RowGroup>
      {member && <AccountRows key={member.id} />}
    </Screen>
  );
}
