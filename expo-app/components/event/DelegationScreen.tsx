import type { DelegationDetails } from '@loadcall/shared/models/eventViews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { GroupedRow } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPORT_STYLES } from '@/constants/sports';
import type { Tone } from '@/constants/tones';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventView } from '@/hooks/event/useEventView';
import { DelegationEntrantRow, DelegationMedalRow } from './DelegationRows';
import { describeMedalCounts, MedalFigures } from './MedalFigures';
import { ReservedSports } from './ReservedSports';

interface Section {
  label: string;
  tone: Tone;
  rows: ReactElement[];
}

/** The list is virtualized by row, because a sport can have hundreds. */
function SectionRow({ section, rowIndex }: { section: Section; rowIndex: number }): ReactElement {
  const rowCount = section.rows.length;
  return (
    <View className={`gap-3 ${rowIndex === rowCount - 1 ? 'pb-4' : ''}`}>
      {rowIndex === 0 && <SectionLabel label={section.label} tone={section.tone} />}
      <GroupedRow index={rowIndex} rowCount={rowCount}>
        {section.rows[rowIndex]}
      </GroupedRow>
    </View>
  );
}

function DelegationList({
  details,
  onRefresh,
}: {
  details: DelegationDetails;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { sports } = useEvent();
  const medalRows = details.medals.map((medal, index) => <DelegationMedalRow key={index} medal={medal} />);
  const sections: Section[] = [
    { label: t('medals.title'), tone: 'muted', rows: medalRows },
    ...sports.map(({ id, name, sport }) => ({
      label: name,
      tone: SPORT_STYLES[sport].tone,
      rows: details.entrants
        .filter(({ sportId }) => sportId === id)
        .map((entrant) => <DelegationEntrantRow key={entrant.id} entrant={entrant} />),
    })),
  ];
  return (
    <List
      data={sections.flatMap((section) => section.rows.map((_, rowIndex) => ({ section, rowIndex })))}
      renderItem={({ item }) => <SectionRow {...item} />}
      hasGaps={false}
      header={
        <Card label={describeMedalCounts(t, details)} className="mb-1">
          <MedalFigures counts={details} />
        </Card>
      }
      footer={<ReservedSports sports={sports} section="results" label={t('medals.notCounted')} />}
      onRefresh={onRefresh}
    />
  );
}

export function DelegationScreen(): ReactElement {
  const { t } = useTranslation();
  const event = useEvent();
  const { delegation } = useLocalSearchParams<{ delegation: string }>();
  const query = useEventView<DelegationDetails>(`delegations/${encodeURIComponent(delegation)}`);
  const rank = query.data?.rank ?? null;
  return (
    <Screen
      title={query.data?.delegation ?? delegation}
      subtitle={event.name}
      backHref={`/events/${event.id}/medals`}
      status={
        rank !== null && (
          <Chip label={t('medals.rank', { rank })} tone="accent" maxScale={MAX_HEADER_TEXT_SCALE} />
        )
      }
      isScrollable={false}
    >
      <QueryView query={query} zone={event.zone}>
        {(details) => <DelegationList details={details} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
