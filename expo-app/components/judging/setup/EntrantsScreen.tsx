import type { ScoreSheet } from '@loadcall/shared/models/results';
import { hasEnteredCells } from '@loadcall/shared/scoring/cells';
import { filterByClass, listClasses } from '@loadcall/shared/scoring/classes';
import { matchesQuery } from '@loadcall/shared/text/normalize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassChips } from '@/components/results/ClassChips';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { useEntryCandidates, type EntryCandidate } from '@/hooks/judging/useEntryCandidates';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { drawJumpOrder } from '@/utils/judging/jumpOrder';
import { goBack } from '@/utils/navigation/goBack';
import { getJudgingHref } from '@/utils/results/links';
import { DisciplinePage } from '../DisciplinePage';
import { EntryRow } from './EntryRow';

function EntryList({ sheet: { discipline, entrants } }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const candidates = useEntryCandidates(discipline);
  const [searchText, setSearchText] = useState('');
  const [className, setClassName] = useState<string | null>(null);
  const [editedEntrants, setEditedEntrants] = useState<EntryCandidate[] | null>(null);
  const entered = editedEntrants ?? entrants;
  const { allowLeaving } = useUnsavedChangesGuard(editedEntrants !== null);
  const { mutate, isPending } = useDisciplineMutation(
    () => api.put(`${getDisciplinePath(discipline)}/entrants`, { entrantIds: entered.map(({ id }) => id) }),
    () => {
      allowLeaving();
      goBack(getJudgingHref(discipline));
    },
  );

  function applyFilters(items: EntryCandidate[]): EntryCandidate[] {
    return filterByClass(items, className).filter(
      ({ name, bib, delegation }) => !searchText || matchesQuery(searchText, [name, bib, delegation]),
    );
  }
  const enteredIds = new Set(entered.map(({ id }) => id));
  const scoredIds = new Set(entrants.filter(hasEnteredCells).map(({ id }) => id));
  const shownEntered = applyFilters(entered);
  const shownOthers = applyFilters(candidates.filter(({ id }) => !enteredIds.has(id)));

  function renderItem({ item }: { item: EntryCandidate }): ReactElement {
    return (
      <View className="gap-2">
        {item === shownEntered[0] && (
          <SectionLabel label={t('judging.entered')} trailing={<Text tone="muted">{entered.length}</Text>} />
        )}
        {item === shownOthers[0] && <SectionLabel label={t('judging.notEntered')} />}
        <EntryRow
          candidate={item}
          entered={entered}
          hasScores={scoredIds.has(item.id)}
          onChange={setEditedEntrants}
        />
      </View>
    );
  }

  const header = (
    <>
      <SearchField label={t('results.search')} value={searchText} onChangeText={setSearchText} />
      <ClassChips classNames={listClasses(candidates)} value={className} onChange={setClassName} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="add"
          label={t('judging.addAll')}
          disabled={shownOthers.length === 0}
          onPress={() => setEditedEntrants([...entered, ...shownOthers])}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="shuffle"
          label={t('judging.draw')}
          disabled={entered.length < 2}
          onPress={() => setEditedEntrants(drawJumpOrder(entered))}
          className="grow"
        />
      </View>
    </>
  );
  const rosterAction = {
    label: t('common.add'),
    href: `/competitions/${discipline.competitionId}/organise/roster`,
  };
  return (
    <Screen
      title={t('judging.entrants')}
      subtitle={discipline.name}
      backHref={getJudgingHref(discipline)}
      isScrollable={false}
      footer={
        <SaveBar
          isVisible={editedEntrants !== null}
          isSaving={isPending}
          onSave={() => mutate()}
          onDiscard={() => setEditedEntrants(null)}
        />
      }
    >
      <List
        data={[...shownEntered, ...shownOthers]}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        width="narrow"
        header={header}
        empty={
          <EmptyState
            icon="people"
            title={searchText ? t('common.noMatches') : t('judging.noEntrants')}
            action={rosterAction}
          />
        }
      />
    </Screen>
  );
}

export function EntrantsScreen(): ReactElement {
  return <DisciplinePage>{(sheet) => <EntryList sheet={sheet} />}</DisciplinePage>;
}
