import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('states.notFoundTitle')} backHref="/">
      <EmptyState
        icon="compass"
        title={t('states.notFoundMessage')}
        action={{ icon: 'search', label: t('common.search'), onPress: () => router.replace('/search') }}
      />
    </Screen>
  );
}
