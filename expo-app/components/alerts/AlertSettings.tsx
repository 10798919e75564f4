import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { ALERT_KINDS, setAlertKindEnabled, useAlertStore } from '@/store/alertStore';
import { showToast } from '@/store/toastStore';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const disabledKinds = useAlertStore((state) => state.disabledKinds);
  const { isPermissionMissing, requestPermission } = useNotificationPermission();

  async function handleAllowPress(): Promise<void> {
    if (!(await requestPermission())) showToast({ tone: 'warning', message: t('alerts.permissionBlocked') });
  }

  return (
    <>
      <SectionLabel label={t('alerts.title')} />
      <Card className="gap-2">
        <Banner tone="info" isAnnounced={false} message={t('alerts.runningOnly')} />
        {ALERT_KINDS.map((kind) => (
          <Switch
            key={kind}
            label={t(`alerts.kinds.${kind}`)}
            hint={kind === 'call' ? t('alerts.callHint') : undefined}
            value={!disabledKinds.includes(kind)}
            onChange={(isEnabled) => setAlertKindEnabled(kind, isEnabled)}
          />
        ))}
        {isPermissionMissing && (
          <>
            <Text variant="caption" tone="muted">
              {t('alerts.permissionMissing')}
            </Text>
            <Button
              variant="secondary"
              icon="notifications-outline"
              label={t('alerts.allow')}
              onPress={handleAllowPress}
            />
          </>
        )}
      </Card>
    </>
  );
}
