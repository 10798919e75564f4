import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { forgetDevice } from '@/services/device/deviceData';
import { confirmAction } from '@/store/confirmStore';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const forgetMutation = useServerMutation({ mutationFn: forgetDevice });

  async function confirmForgetting(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.forgetTitle'),
      message: t('settings.forgetMessage'),
      confirmLabel: t('settings.forget'),
      isDestructive: true,
    });
    if (isConfirmed) forgetMutation.mutate();
  }

  return (
    <>
      <SectionLabel label={t('settings.privacy')} />
      <RowGroup>
        <ListRow
          icon="phone-portrait-outline"
          tone="info"
          title={t('settings.onDevice')}
          subtitle={t('settings.onDeviceDetail')}
        />
        <ListRow
          icon="server-outline"
          tone="info"
          title={t('settings.onServer')}
          subtitle={t('settings.onServerDetail')}
        />
      </RowGroup>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.forget')}
        isLoading={forgetMutation.isPending}
        onPress={confirmForgetting}
      />
    </>
  );
}
