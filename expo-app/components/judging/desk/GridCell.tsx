import type { RoundAddress } from '@loadcall/shared/models/results';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ScoreDraft } from '@/store/scoreDraftStore';
import { joinLabelParts } from '@/utils/text/accessibilityLabel';
import type { DeskCell } from './deskCell';

export type CellSelector = (entrantId: string, round: RoundAddress) => void;

interface GridCellProps extends DeskCell, RoundAddress {
  entrantId: string;
  name: string;
  roundLabel: string;
  draft: ScoreDraft | undefined;
  onSelect: CellSelector;
}

/** Memoized, so that a keystroke does not render the hundreds of cells around it. */
export const GridCell = memo(function GridCell({
  entrantId,
  name,
  roundLabel,
  draft,
  text,
  tone,
  backgroundClass,
  onSelect,
  ...round
}: GridCellProps): ReactElement {
  const { t } = useTranslation();
  const labelParts = [
    t('judging.cellLabel', { name, round: roundLabel }),
    text,
    draft && t('judging.unsaved'),
  ];
  return (
    <Touchable
      tabIndex={-1}
      label={joinLabelParts(labelParts)}
      onPress={() => onSelect(entrantId, round)}
      className={`min-h-11 flex-row items-center justify-center gap-1 rounded-lg web:hover:bg-raised ${backgroundClass}`}
    >
      {draft && <Icon name={draft.refusal ? 'alert-circle' : 'cloud-offline'} size={12} tone={tone} />}
      <Text tone={tone} weight="medium" isTabular>
        {text}
      </Text>
    </Touchable>
  );
});
