import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { signOut } from '@/services/access/session';
import { confirmAction } from '@/store/confirmStore';
import { useViewerStore } from '@/store/viewerStore';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const account = useViewerStore((viewer) => viewer.account);

  async function confirmSignOut(): Promise<void> {
    const title = t('account.signOut');
    if (await confirmAction({ title, message: t('account.signOutMessage'), confirmLabel: title }))
      await signOut();
  }

  return (
    <>
      <SectionLabel label={t('account.title')} />
      {account ? (
        <RowGroup>
          <ListRow icon="person" tone="success" title={t('account.signedIn')} subtitle={account.email} />
          {account.isAdministrator && (
            <ListRow icon="shield-checkmark" title={t('administration.title')} href="/admin" />
          )}
          <ListRow
            icon="log-out-outline"
            tone="danger"
            title={t('account.signOut')}
            onPress={confirmSignOut}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow icon="key" title={t('signIn.title')} subtitle={t('signIn.intro')} href="/sign-in" />
        </RowGroup>
      )}
    </>
  );
}
