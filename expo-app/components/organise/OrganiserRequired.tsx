import { usePathname, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useViewerStore } from '@/store/viewerStore';

/** Shown in place of an organiser's screen to someone who is signed out or lacks the role. */
export function OrganiserRequired({ name, backHref }: { name: string; backHref: Href }): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const isSignedIn = useViewerStore(({ account }) => account !== null);
  return (
    <Screen title={t('common.organise')} subtitle={name} backHref={backHref}>
      {isSignedIn ? (
        <EmptyState
          icon="lock-closed"
          tone="muted"
          title={t('organise.noRoleTitle')}
          message={t('organise.noRoleMessage')}
        />
      ) : (
        <EmptyState
          icon="key"
          title={t('organise.signInTitle')}
          action={{ label: t('organise.signIn'), href: { pathname: '/sign-in', params: { next: pathname } } }}
        />
      )}
    </Screen>
  );
}
