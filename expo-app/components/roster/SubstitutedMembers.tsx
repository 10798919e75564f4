import type { Team } from '@loadcall/shared/models/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useRosterMutation } from '@/hooks/roster/useRoster';
import { api } from '@/services/api/httpClient';
import { describeMemberRounds, getPersonName } from '@/utils/roster/athleteText';
import { AthleteRow } from './AthleteRow';

/** The members of a team with substitutions, each of which can be undone. */
export function SubstitutedMembers({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const undoMutation = useRosterMutation(competition, {
    mutationFn: (substituteId: string) =>
      api.delete(`/competitions/${competition.id}/teams/${team.id}/substitutions/${substituteId}`),
  });
  return (
    <RowGroup>
      {team.athletes.map((member) => (
        <AthleteRow
          key={`${member.id} ${member.firstRound}`}
          athlete={member}
          detail={describeMemberRounds(t, member)}
          actions={
            member.firstRound > 1 &&
            member.lastRound === null && (
              <IconButton
                icon="arrow-undo"
                tone="muted"
                label={t('roster.undoSubstitution', { name: getPersonName(t, member.name) })}
                disabled={undoMutation.isPending}
                onPress={() => undoMutation.mutate(member.id)}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
