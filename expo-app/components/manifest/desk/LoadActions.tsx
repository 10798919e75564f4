import { getNextStatus, isAwaitingTakeoff, sortLoadsByCall } from '@loadcall/shared/manifest/loadOrder';
import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useDesk, useDeskHref } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { useStatusChange } from '@/hooks/manifest/useStatusChange';
import { STATUS_STYLES } from '../loadStyles';

export function LoadActions({ load, onCancel }: { load: Load; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const deskHref = useDeskHref();
  const { loads, hold } = useDesk().manifest;
  const { changeStatus, isPending } = useStatusChange();
  const reorderRequest = useDeskRequest();
  const plannedLoads = sortLoadsByCall(loads.filter(({ status }) => status === 'planned'));
  const plannedIndex = plannedLoads.findIndex(({ id }) => id === load.id);
  const nextStatus = load.status === 'cancelled' ? 'planned' : getNextStatus(load.status);
  const isNextStep = !hold && load.status !== 'cancelled' && plannedIndex <= 0;

  function buildLabel(action: string): string {
    return `${action}, ${t('manifest.loadNumber', { number: load.number })}`;
  }

  function renderReorderButton(
    icon: 'arrow-up' | 'arrow-down',
    label: string,
    newOrder: (Load | undefined)[],
  ): ReactElement {
    const references = newOrder.flatMap((other) => (other ? { id: other.id, version: other.version } : []));
    return (
      <IconButton
        variant="secondary"
        icon={icon}
        label={buildLabel(label)}
        disabled={references.length < newOrder.length || reorderRequest.isPending}
        onPress={() =>
          reorderRequest.mutate({ method: 'POST', subpath: 'loads/reorder', data: { loads: references } })
        }
      />
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-4">
      {nextStatus && (
        <Button
          size="large"
          variant={isNextStep ? 'primary' : 'secondary'}
          icon={STATUS_STYLES[nextStatus].icon}
          label={t(`manifestDesk.advanceTo.${nextStatus}`)}
          accessibilityLabel={buildLabel(t(`manifestDesk.advanceTo.${nextStatus}`))}
          isLoading={isPending}
          onPress={() => void changeStatus(load, { status: nextStatus })}
          className="grow"
        />
      )}
      <View className="max-w-full flex-row flex-wrap gap-2">
        {plannedIndex >= 0 &&
          renderReorderButton('arrow-up', t('manifestDesk.moveEarlier'), [
            load,
            plannedLoads[plannedIndex - 1],
          ])}
        {plannedIndex >= 0 &&
          renderReorderButton('arrow-down', t('manifestDesk.moveLater'), [
            plannedLoads[plannedIndex + 1],
            load,
          ])}
        <IconButton
          variant="secondary"
          icon="create-outline"
          label={buildLabel(t('common.edit'))}
          href={`${deskHref}/load?loadId=${load.id}`}
        />
        {isAwaitingTakeoff(load) && (
          <IconButton
            variant="secondary"
            icon="close"
            tone="danger"
            label={buildLabel(t('manifestDesk.cancelLoad'))}
            onPress={onCancel}
          />
        )}
      </View>
    </View>
  );
}
