import { MAX_WATCHES, type Watch, type WatchDraft } from '@haabaan/core/watches';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { CallFailure } from '@/api/client';
import { whenSignedIn } from '@/auth';
import { registerForAlerts } from '@/features/alerts';
import { useT, type Translate } from '@/i18n';
import { askToConfirm, goBack, showToast } from '@/ui';
import { WATCHES_PATH } from '../paths';
import { createWatch, isGone, removeWatch, updateWatch } from '../queries';

interface Actions {
  save: (draft: WatchDraft) => void;
  remove: () => Promise<void>;
  saving: boolean;
  removing: boolean;
  /** Why the last save failed. */
  failure?: string;
}

function reasonFor(error: Error, t: Translate): string {
  if (error instanceof CallFailure && error.code === 'too_many_watches') return t('watches.full', { max: MAX_WATCHES });
  return t(isGone(error) ? 'watches.gone' : 'watches.notSaved');
}

/** Saves or deletes, then closes the editor. `release` stops it from asking about unsaved changes. */
export function useWatchActions(watch: Watch | undefined, release: () => void): Actions {
  const t = useT();
  const navigation = useNavigation();
  // A slow answer may come after the member has moved on to another screen.
  const close = (leave: (path: string) => void, message: string): void => {
    release();
    if (navigation.isFocused()) leave(WATCHES_PATH);
    showToast(message);
  };

  const saving = useMutation({
    // The list's switch is not the editor's to set.
    mutationFn: (draft: WatchDraft) =>
      watch ? updateWatch(watch.id, { ...draft, active: undefined }) : createWatch(draft),
    onSuccess: () => close(goBack, t('watches.saved')),
  });
  const removing = useMutation({
    mutationFn: removeWatch,
    onSuccess: () => close(router.dismissTo, t('watches.deleted')),
    onError: () => showToast(t('watches.notDeleted')),
  });

  return {
    save: (draft) =>
      whenSignedIn(() => {
        if (draft.notify) registerForAlerts();
        saving.mutate(draft);
      }),
    async remove() {
      const sure =
        watch &&
        (await askToConfirm({
          title: t('watches.deleteTitle', { name: watch.name }),
          message: t('watches.deleteHint'),
          confirmLabel: t('common.delete'),
          destructive: true,
        }));
      if (sure) removing.mutate(watch.id);
    },
    saving: saving.isPending,
    removing: removing.isPending,
    failure: saving.error ? reasonFor(saving.error, t) : undefined,
  };
}
