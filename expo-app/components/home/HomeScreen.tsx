import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.home')}>
      <EmptyState
        icon="search"
        title={t('follow.follow')}
        action={{ label: t('common.search'), href: '/search' }}
      />
    </Screen>
  );
}
