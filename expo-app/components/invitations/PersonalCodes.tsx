import { groupByDelegation } from '@loadcall/shared/access/personalInvitations';
import type { PersonalInvitation } from '@loadcall/shared/models/access';
import { matchesQuery } from '@loadcall/shared/text/normalize';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useInvitationPrinter } from '@/hooks/invitations/useInvitationPrinter';
import { buildSlips } from '@/utils/invitations/invitationSheets';
import { InvitationStatusChip } from './InvitationStatusChip';
import { PersonalCodeDialog } from './PersonalCodeDialog';
import { PersonalCodesSummary } from './PersonalCodesSummary';

type Row =
  | { type: 'delegation'; key: string; delegation: string | null; members: PersonalInvitation[] }
  | { type: 'athlete'; key: string; invitation: PersonalInvitation };

function buildRows(invitations: PersonalInvitation[], searchText: string): Row[] {
  const matches = invitations.filter(({ name, bib, delegation }) =>
    matchesQuery(searchText, [name, bib, delegation]),
  );
  return [...groupByDelegation(matches)].flatMap(([delegation, members]): Row[] => [
    { type: 'delegation', key: `delegation:${delegation}`, delegation, members },
    ...members.map((invitation): Row => ({ type: 'athlete', key: invitation.athleteId, invitation })),
  ]);
}

export function PersonalCodes({ invitations }: { invitations: PersonalInvitation[] }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const [searchText, setSearchText] = useState('');
  const [selectedAthleteId, setSelectedAthleteId] = useState<string | null>(null);
  const selectedInvitation = invitations.find(({ athleteId }) => athleteId === selectedAthleteId);
  const rows = useMemo(() => buildRows(invitations, searchText), [invitations, searchText]);
  const { mutate: printSlips } = useInvitationPrinter(buildSlips);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'athlete') {
      const { athleteId, name, bib, status } = row.invitation;
      return (
        <Card isPadded={false}>
          <ListRow
            title={name}
            subtitle={bib && t('invitations.bib', { bib })}
            trailing={<InvitationStatusChip status={status} />}
            onPress={() => setSelectedAthleteId(athleteId)}
          />
        </Card>
      );
    }
    const delegation = row.delegation ?? t('invitations.noDelegation');
    const printButton = (
      <IconButton
        icon="print-outline"
        label={t('invitations.printSlipsFor', { delegation })}
        disabled={!row.members.some(({ activeCode }) => activeCode)}
        onPress={() => printSlips(row.members)}
      />
    );
    return <SectionLabel label={delegation} trailing={printButton} />;
  }

  if (invitations.length === 0) {
    const action = {
      label: t('invitations.addAthletes'),
      href: `/competitions/${competition.id}/organise/roster`,
    };
    return (
      <EmptyState
        icon="people"
        title={t('invitations.personalEmpty')}
        message={t('invitations.personalHint')}
        action={action}
      />
    );
  }
  return (
    <>
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        empty={<EmptyState icon="search" title={t('common.noMatches')} />}
        header={
          <>
            <PersonalCodesSummary invitations={invitations} />
            <SearchField label={t('invitations.search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
      />
      {selectedInvitation && (
        <PersonalCodeDialog
          invitation={selectedInvitation}
          onPrint={() => {
            setSelectedAthleteId(null);
            printSlips([selectedInvitation]);
          }}
          onClose={() => setSelectedAthleteId(null)}
        />
      )}
    </>
  );
}
