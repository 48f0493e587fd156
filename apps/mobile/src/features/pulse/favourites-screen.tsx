import { MAX_FAVOURITE_AREAS as max } from '@haabaan/core/member';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListedPlaces } from '@/api/listings';
import { openGate, updateProfile, useMember } from '@/auth';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Blank, Chip, Field, Icon, Notice, Row, RowGroup, Screen, showToast, Text } from '@/ui';
import { usePhrases } from './phrases';
import { matchingPlaces, placeChoices } from './place-choices';

const MAX_ROWS = 30;

/** Each tap is saved at once, in order, and shows before the server has answered. */
function useFavourites(saved: string[]): [string[], (place: string) => void] {
  const t = useT();
  const save = useMutation({
    mutationFn: (favouriteAreas: string[]) => updateProfile({ favouriteAreas }),
    scope: { id: 'favourite-areas' },
    onError: () => showToast(t('pulse.notSaved')),
  });
  const favourites = save.isPending ? save.variables : saved;
  const toggle = (place: string): void => {
    if (favourites.includes(place)) save.mutate(favourites.filter((each) => each !== place));
    else if (favourites.length < max) save.mutate([...favourites, place]);
    else showToast(t('pulse.tooMany', { max }));
  };
  return [favourites, toggle];
}

function FavouritesEditor({ saved }: { saved: string[] }): ReactElement {
  const t = useT();
  const phrases = usePhrases();
  const online = useOnline();
  const [favourites, toggle] = useFavourites(saved);
  const [text, setText] = useState('');
  const listed = useListedPlaces().data;
  const choices = useMemo(() => placeChoices(listed), [listed]);
  const found = matchingPlaces(choices, text).slice(0, MAX_ROWS);
  const searching = text.trim() !== '';
  return (
    <>
      {!online && <Notice icon="cloud-offline-outline" message={t('pulse.favouritesOffline')} />}
      <Field
        round
        icon="search"
        label={t('pulse.findArea')}
        placeholder={t('pulse.findArea')}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View className="gap-1">
        <Text variant="note" weight="semibold" tone="muted" level={2} className="px-1">
          {t('pulse.chosen', { count: favourites.length, max })}
        </Text>
        <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
          {favourites.map((key) => {
            const choice = choices.find(({ place }) => place === key);
            const place = choice ? phrases.place(choice) : key;
            return (
              <Chip
                key={key}
                selected
                label={place}
                aria-label={t('pulse.remove', { place })}
                trailingIcon="close"
                disabled={!online}
                onPress={() => toggle(key)}
              />
            );
          })}
          {favourites.length === 0 && (
            <Text variant="note" tone="muted" className="shrink px-1">
              {t('pulse.noneChosen')}
            </Text>
          )}
        </View>
      </View>
      {found.length === 0 ? (
        searching && <Notice icon="search" message={t('pulse.nothingFound')} />
      ) : (
        <RowGroup title={t(searching ? 'pulse.found' : 'pulse.suggested')}>
          {found.map((choice) => {
            const chosen = favourites.includes(choice.place);
            return (
              <Row
                key={choice.place}
                role="checkbox"
                aria-checked={chosen}
                label={phrases.place(choice)}
                detail={`${phrases.within(choice)} · ${t('pulse.listings', { count: choice.listingCount })}`}
                trailing={<Icon name={chosen ? 'star' : 'star-outline'} size={22} tone={chosen ? 'link' : 'muted'} />}
                disabled={!online}
                onPress={() => toggle(choice.place)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}

export function FavouriteAreasScreen(): ReactElement {
  const t = useT();
  const member = useMember();
  return (
    <Screen scroll title={t('pulse.favourites')} back="/pulse">
      {member ? (
        <FavouritesEditor key={member.id} saved={member.favouriteAreas} />
      ) : (
        <Blank
          icon="star-outline"
          title={t('pulse.chooseAreas')}
          message={t('pulse.favouritesSignIn')}
          action={{ label: t('pulse.signIn'), onPress: () => openGate() }}
        />
      )}
    </Screen>
  );
}
