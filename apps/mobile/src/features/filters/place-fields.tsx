import { MAX_PLACES_PER_FILTER } from '@haabaan/core/filters';
import { CITIES, MAIN_CITIES, placeName } from '@haabaan/core/places';
import type { ReactElement } from 'react';
import { useListedPlaces } from '@/api/listings';
import { useLanguage, useT } from '@/i18n';
import { Choices, type FieldsProps } from './choices';

/** Cities with listings come first. The rest stay on offer, since a watch may wait for a city's first listing. */
export function PlaceFields({ filters, onChange }: FieldsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const listed = useListedPlaces().data?.cities ?? [];
  const areasOf = (cities: string[]): { name: string; nameTh: string }[] =>
    listed.filter((city) => cities.includes(city.name)).flatMap((city) => city.areas);
  // Until a city is chosen, offer the areas of the busiest.
  const areas = areasOf(filters.cities.length > 0 ? filters.cities : listed.slice(0, 1).map((city) => city.name));

  const chooseCities = (cities: string[]): void => {
    const reachable = areasOf(cities).map((area) => area.name);
    onChange({
      ...filters,
      cities: cities.slice(0, MAX_PLACES_PER_FILTER),
      areas: filters.areas.filter((area) => cities.length === 0 || reachable.includes(area)),
    });
  };

  return (
    <>
      <Choices
        title={t('filters.city')}
        options={[...listed.map((city) => city.name), ...MAIN_CITIES.map((city) => city.en)]}
        rare={CITIES.map((city) => city.en)}
        name={(city) => placeName(city, language)}
        chosen={filters.cities}
        onChange={chooseCities}
      />
      {areas.length + filters.areas.length > 0 && (
        <Choices
          title={t('filters.area')}
          options={areas.map((area) => area.name).filter(Boolean)}
          name={(name) =>
            (language === 'th' && areas.find((area) => area.name === name)?.nameTh) || placeName(name, language)
          }
          chosen={filters.areas}
          onChange={(chosen) => onChange({ ...filters, areas: chosen.slice(0, MAX_PLACES_PER_FILTER) })}
        />
      )}
    </>
  );
}
