import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { StandingsSelection } from '@/hooks/results/useStandingsSelection';
import { useLayout } from '@/hooks/ui/useLayout';
import { ClassChips } from './ClassChips';

interface StandingsControlsProps {
  selection: StandingsSelection;
  disciplineChips: ReactNode;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

export function StandingsControls({
  selection,
  disciplineChips,
  searchText,
  onSearchTextChange,
}: StandingsControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const [isSearching, setIsSearching] = useState(false);
  const { view, column, classNames, selectClass, selectRound } = selection;
  const latestRound = view.openRound?.scoredCount ? view.openRound.round : Math.max(1, view.countedRounds);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onSearchTextChange('');
  }

  return (
    <View className="-mt-2 gap-1">
      <View className={`gap-1 ${isWide ? 'flex-row flex-wrap items-center justify-between' : ''}`}>
        {disciplineChips}
        <View className={`max-w-full gap-1 ${isLargeText ? '' : 'flex-row items-center'}`}>
          <View className="shrink grow md:grow-0">
            <SegmentedControl
              label={t('results.view')}
              options={[
                { value: false, label: t('results.overall') },
                { value: true, label: t('results.byRound') },
              ]}
              value={column !== null}
              onChange={(isByRound) => selectRound(isByRound ? latestRound : null)}
            />
          </View>
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            tone="muted"
            label={isSearching ? t('common.close') : t('results.search')}
            onPress={toggleSearch}
          />
        </View>
      </View>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('results.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
          className="pt-2"
        />
      )}
      <ClassChips classNames={classNames} value={view.className} onChange={selectClass} />
      {column && (
        <ChoiceChips
          label={t('results.rounds')}
          options={view.columns
            .filter(({ isJumpOff }) => !isJumpOff)
            .map(({ round, shortLabel }) => ({ value: round, label: shortLabel }))}
          value={column.round}
          onChange={selectRound}
        />
      )}
    </View>
  );
}
