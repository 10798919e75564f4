import { isAwaitingTakeoff, sortLoadsByCall } from '@loadcall/shared/manifest/loadOrder';
import type { Load, SlotMove } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { formatCall } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';
import type { SlotSelection } from '../SlotList';

interface MoveSlotsDialogProps {
  source: Load;
  selection: SlotSelection;
  onClose: () => void;
}

export function MoveSlotsDialog({ source, selection, onClose }: MoveSlotsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { loads } = useDesk().manifest;
  const request = useDeskRequest(onClose);
  const targets = sortLoadsByCall(loads.filter((load) => isAwaitingTakeoff(load) && load.id !== source.id));

  function moveSlots(targetId: string): void {
    const target = targets.find(({ id }) => id === targetId);
    if (!target || request.isPending) return;
    const move: SlotMove = {
      source: { id: source.id, version: source.version },
      target: { id: target.id, version: target.version },
      slotIndexes: selection.slots.map((slot) => source.slots.indexOf(slot)),
    };
    request.mutate({ method: 'POST', subpath: 'loads/move-slots', data: move });
  }

  const options = targets.map((load) => ({
    value: load.id,
    label: joinDetails(t('manifest.loadNumber', { number: load.number }), load.aircraft),
    description: joinDetails(
      formatCall(t, load, zone),
      t('manifest.jumperCount', { count: load.slots.length }),
    ),
  }));
  return (
    <OptionDialog
      title={t('manifestDesk.moveJumpers', { name: selection.name })}
      options={options}
      onSelect={moveSlots}
      onClose={onClose}
    />
  );
}
