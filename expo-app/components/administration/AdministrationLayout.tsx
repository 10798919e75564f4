import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useViewerStore } from '@/store/viewerStore';

export function AdministrationLayout(): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const account = useViewerStore((viewer) => viewer.account);
  if (account?.isAdministrator) return <ScreenStack />;

  const action = account
    ? { label: t('navigation.home'), href: '/' }
    : { label: t('signIn.title'), href: `/sign-in?next=${pathname}` };
  return (
    <Screen title={t('administration.title')} backHref="/settings">
      <EmptyState icon="shield-checkmark" title={t('administration.restricted')} action={action} />
    </Screen>
  );
}
