import { MAX_SLOT_COUNT } from '@loadcall/shared/constants/manifest';
import { renumberSlots } from '@loadcall/shared/manifest/slots';
import type { Aircraft, Slot } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SlotList, type SlotSelection } from '../SlotList';
import { AddJumpersDialog } from './AddJumpersDialog';

interface SlotEditorProps {
  slots: Slot[];
  aircraft: Aircraft | undefined;
  onChange: (slots: Slot[]) => void;
}

export function SlotEditor({ slots, aircraft, onChange }: SlotEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const capacity = aircraft?.capacity ?? MAX_SLOT_COUNT;
  const isOverfilled = slots.length > capacity;
  const occupancy = aircraft?.capacity ? `${slots.length}/${capacity}` : String(slots.length);

  function renderRemoveButton(selection: SlotSelection): ReactElement {
    const removeSlots = (): void =>
      onChange(renumberSlots(slots.filter((slot) => !selection.slots.includes(slot))));
    return (
      <IconButton
        icon="remove-circle-outline"
        tone="muted"
        label={`${t('common.remove')}, ${selection.name}`}
        onPress={removeSlots}
      />
    );
  }

  return (
    <Card className="gap-3">
      <SectionLabel
        label={t('manifest.jumpers')}
        trailing={
          <Text variant="numberSmall" tone={isOverfilled ? 'danger' : 'foreground'}>
            {occupancy}
          </Text>
        }
      />
      {isOverfilled && (
        <Banner tone="danger" message={t('errors.aircraft_full', { aircraft: aircraft?.name, capacity })} />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('manifestDesk.addJumpers')}
        onPress={() => setIsAdding(true)}
      />
      {slots.length > 0 && <SlotList slots={slots} renderAction={renderRemoveButton} />}
      {isAdding && (
        <AddJumpersDialog
          slots={slots}
          occupancy={occupancy}
          onAdd={(newSlots) => onChange(renumberSlots([...slots, ...newSlots]))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
