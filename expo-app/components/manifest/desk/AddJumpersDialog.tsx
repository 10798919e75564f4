import { MAX_NAME_LENGTH } from '@loadcall/shared/constants/roster';
import { getJumpKey } from '@loadcall/shared/manifest/slots';
import type { JumpGroup, Slot } from '@loadcall/shared/models/manifest';
import { matchesQuery } from '@loadcall/shared/text/normalize';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { usePendingRounds } from '@/hooks/manifest/useDeskData';
import { useRosterGroups } from '@/hooks/manifest/useRosterGroups';
import { formatRound } from '@/utils/manifest/loadText';
import { joinDetails } from '@/utils/text/bidi';

const NO_ROUND_KEY = 'none';

interface AddJumpersDialogProps {
  /** The load's slots so far. */
  slots: Slot[];
  /** For example "10 / 15". */
  occupancy: string;
  onAdd: (slots: Slot[]) => void;
  onClose: () => void;
}

export function AddJumpersDialog({ slots, occupancy, onAdd, onClose }: AddJumpersDialogProps): ReactElement {
  const { t } = useTranslation();
  const { data: pendingRounds = [] } = usePendingRounds();
  const rosterGroups = useRosterGroups();
  const [selectedRoundKey, setSelectedRoundKey] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  const roundKey = selectedRoundKey ?? pendingRounds.map(getJumpKey)[0] ?? NO_ROUND_KEY;
  const addedJumpers = new Set(slots.map((slot) => slot.athleteId ?? slot.jumperName));
  const candidates = (pendingRounds.find((round) => getJumpKey(round) === roundKey)?.groups ?? rosterGroups)
    .map((group) => ({
      ...group,
      slots: group.slots.filter((slot) => !addedJumpers.has(slot.athleteId ?? slot.jumperName)),
    }))
    .filter((group) =>
      group.slots.some(({ jumperName, bib }) => matchesQuery(searchText, [group.name, jumperName, bib])),
    );

  function addSlots(newSlots: Slot[]): void {
    onAdd(newSlots);
    setSearchText('');
  }

  function renderCandidate(group: JumpGroup): ReactElement {
    const details = group.slots.map(({ jumperName, bib }) =>
      jumperName === group.name ? bib && t('manifest.bib', { bib }) : jumperName,
    );
    return (
      <ListRow
        title={group.name}
        subtitle={joinDetails(...details)}
        trailing={group.isRejump && <Chip tone="warning" label={t('manifestDesk.rejump')} />}
        actions={
          <IconButton
            variant="secondary"
            icon="add"
            label={`${t('common.add')}, ${group.name}`}
            onPress={() => addSlots(group.slots)}
          />
        }
      />
    );
  }

  const roundOptions = [
    ...pendingRounds.map((round) => ({ value: getJumpKey(round), label: formatRound(t, round) })),
    { value: NO_ROUND_KEY, label: t('manifestDesk.noRound') },
  ];
  const header = (
    <View className="gap-3 px-4 pb-2">
      {pendingRounds.length > 0 && (
        <Select
          label={t('manifestDesk.round')}
          options={roundOptions}
          value={roundKey}
          onChange={setSelectedRoundKey}
        />
      )}
      <SearchField
        label={t('manifestDesk.searchOrGuest')}
        maxLength={MAX_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
    </View>
  );
  const guestButton = (
    <Button
      variant="secondary"
      icon="person-add-outline"
      label={t('manifestDesk.addGuest')}
      onPress={() => addSlots([{ jumperName: searchText.trim(), position: 0 }])}
      className="mx-4 mt-2"
    />
  );
  return (
    <Dialog
      title={joinDetails(t('manifestDesk.addJumpers'), occupancy)}
      onClose={onClose}
      isScrollable={false}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View className="-mx-4 flex-1">
        <FlashList
          data={candidates}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderCandidate(item)}
          CellRendererComponent={ListCell}
          ListHeaderComponent={header}
          ListFooterComponent={searchText.trim() ? guestButton : null}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </Dialog>
  );
}
