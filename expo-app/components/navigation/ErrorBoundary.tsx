import { reloadAppAsync } from 'expo';
import { Component, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { queryClient } from '@/services/api/queryClient';
import { updateServiceWorker } from '@/services/device/serviceWorker';
import { useConnectionStore } from '@/store/connectionStore';

/** On the web, a script that is not cached fails to load offline, and after a release has replaced it. */
function isScriptLoadError(error: Error): boolean {
  return error.name === 'AsyncRequireError';
}

function ErrorScreen({ error, onReset }: { error: Error; onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);
  const isOnline = useConnectionStore((state) => state.isOnline);

  async function retryScreen(): Promise<void> {
    setIsRetrying(true);
    if (isScriptLoadError(error)) {
      await updateServiceWorker();
      // React remembers a failed import until the page is reloaded.
      return reloadAppAsync();
    }
    // A damaged cache entry would make the screen throw again. Entries that the surrounding layouts
    // use are replaced instead of removed, because a layout without its record loses its route.
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.refetchQueries({ type: 'active' });
    setIsRetrying(false);
    onReset();
  }

  const action = {
    label: t('common.retry'),
    icon: 'refresh',
    isLoading: isRetrying,
    onPress: retryScreen,
  } as const;
  return isScriptLoadError(error) ? (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('states.loadFailed')}
      message={isOnline ? undefined : t('errors.offline')}
      action={action}
    />
  ) : (
    <EmptyState icon="alert-circle" tone="danger" title={t('states.crashTitle')} action={action} />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  override state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <ErrorScreen error={error} onReset={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
