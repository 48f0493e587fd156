import type { BangkokDay } from '@haabaan/core/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { spreadsheetAddress } from '@/api/pulse';
import { useLanguage, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button } from '@/ui';

/** On the website only. */
export function DownloadButton({ week, areas }: { week: BangkokDay; areas: string[] }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const online = useOnline();
  if (Platform.OS !== 'web') return null;
  const href = spreadsheetAddress(week, areas, language);
  // Marked as a download, a failure leaves the page where it is.
  const download = (): void => Object.assign(document.createElement('a'), { href, download: '' }).click();
  return (
    <Button
      small
      kind="quiet"
      icon="download-outline"
      label={t('pulse.download')}
      disabled={!online}
      onPress={download}
    />
  );
}
