import { translate } from '@/i18n';
import { showToast } from '@/ui';

/** A new tab, where expo-web-browser would open a small window. */
export async function openSource(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

/** The share sheet on a touch screen. With a mouse, people expect the link on the clipboard. */
export async function shareLink(title: string, url: string): Promise<void> {
  if ('share' in navigator && matchMedia('(pointer: coarse)').matches) {
    return navigator.share({ title, url }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  await navigator.clipboard.writeText(url);
  showToast(translate('detail.linkCopied'));
}
