import type { ListingAdvert, ListingCard } from '@haabaan/core/listing';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { CallFailure } from '@/api/client';
import { reportUnavailable } from '@/api/listing-detail';
import { useFormats, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button, IconButton, Notice, showToast, Text } from '@/ui';
import { visitSource } from './actions';
import { Part, Ruled } from './part';

function ReportButton({ id }: { id: string }): ReactElement {
  const t = useT();
  const online = useOnline();
  const report = useMutation({
    mutationFn: () => reportUnavailable(id),
    onError: (error) =>
      showToast(
        t(error instanceof CallFailure && error.status === 429 ? 'detail.reportLimited' : 'detail.reportFailed'),
      ),
  });
  return (
    <View aria-live="polite">
      {report.isSuccess ? (
        <Notice icon="checkmark-circle-outline" message={t('detail.reported')} />
      ) : (
        <Button
          small
          kind="quiet"
          icon="flag-outline"
          label={t('detail.report')}
          busy={report.isPending}
          disabled={!online}
          className="-ml-3 self-start"
          onPress={() => report.mutate()}
        />
      )}
    </View>
  );
}

export function Provenance({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { sourcePortal, sourceRef, firstSeenAt, lastCheckedAt } = listing;
  const rows: [string, string][] = [
    [t('detail.portal'), sourcePortal],
    // An advert without a reference of its own is known by its address.
    [t('detail.reference'), sourceRef.includes('://') ? '' : sourceRef],
    [t('detail.firstSeen'), formats.date(firstSeenAt)],
    [t('detail.lastChecked'), `${formats.date(lastCheckedAt)}, ${formats.time(lastCheckedAt)}`],
  ];
  return (
    <Part title={t('detail.source')}>
      <Ruled>
        {rows
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Fragment key={name}>
              <Text variant="callout" tone="muted">
                {name}
              </Text>
              <Text variant="callout" selectable className="shrink grow text-right">
                {value}
              </Text>
            </Fragment>
          ))}
      </Ruled>
      {!listing.sourceUrl && (
        <Text variant="note" tone="muted">
          {t('detail.noLink', { portal: sourcePortal })}
        </Text>
      )}
      {listing.status === 'active' && <ReportButton id={listing.id} />}
    </Part>
  );
}

/** The other portals that advertise this home, each by its latest advert. */
export function AlsoListed({ adverts }: { adverts: ListingAdvert[] }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const online = useOnline();
  const others = adverts.filter(
    (advert, index) => index > 0 && index === adverts.findIndex(({ portal }) => portal === advert.portal),
  );
  if (others.length === 0) return null;
  return (
    <Part title={t('detail.alsoListed')}>
      <Ruled>
        {others.map(({ portal, url, status, areaM2, ...price }) => (
          <Fragment key={portal}>
            <View className="flex-1">
              <Text variant="callout" weight="semibold" tone={status === 'active' ? 'ink' : 'muted'}>
                {portal}
              </Text>
              <Text variant="label" tone="muted">
                {[formats.price(price), areaM2 && formats.area(areaM2), status !== 'active' && t('home.unavailable')]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            {!!url && status === 'active' && (
              <IconButton
                icon="open-outline"
                tone="link"
                label={t('detail.viewOn', { portal })}
                disabled={!online}
                className="-mr-2"
                onPress={() => visitSource(url)}
              />
            )}
          </Fragment>
        ))}
      </Ruled>
    </Part>
  );
}
