import { useState, type ReactElement } from 'react';
import { leaveAccount } from '@/auth';
import { useSaved } from '@/features/saved';
import { translate, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { askToConfirm, Row, RowGroup, showToast } from '@/ui';
import { DeleteAccountSheet } from './delete-account-sheet';

async function signOutWithWarning(): Promise<void> {
  const count = useSaved.getState().waiting;
  const warning = {
    title: translate('profile.unsentTitle'),
    message: translate('profile.unsent', { count }),
    confirmLabel: translate('profile.signOutAnyway'),
    destructive: true,
  };
  if (count > 0 && !(await askToConfirm(warning))) return;
  leaveAccount();
  showToast(translate('signIn.signedOut'));
}

export function AccountRows(): ReactElement {
  const t = useT();
  const online = useOnline();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <RowGroup title={t('profile.account')}>
        <Row
          icon="log-out-outline"
          label={t('profile.signOut')}
          trailing={null}
          onPress={() => void signOutWithWarning()}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          label={t('profile.delete')}
          disabled={!online}
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      <DeleteAccountSheet open={deleting} onClose={() => setDeleting(false)} />
    </>
  );
}
