import type { Entrant, EntrantMember } from '@loadcall/shared/models/results';
import { createTeamScorer, type TeamRound } from '@loadcall/shared/scoring/teamAccuracy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeIdentity } from '@/utils/results/labels';
import { getEntrantHref } from '@/utils/results/links';
import type { StandingsView } from '@/utils/results/standingsView';
import { getPersonName } from '@/utils/roster/athleteText';

interface MemberScoresProps {
  view: StandingsView;
  member: EntrantMember;
  teamRounds: TeamRound[];
}

function MemberScores({ view, member, teamRounds }: MemberScoresProps): ReactElement {
  const { t } = useTranslation();
  const name = getPersonName(t, member.name);
  const scores = teamRounds.map(({ memberScores }, index) => {
    const score = memberScores.find(({ athleteId }) => athleteId === member.id);
    return {
      round: index + 1,
      text: view.format.formatCell(score?.cell ?? null),
      isDropped: score?.isDropped,
    };
  });
  const scoreLabels = scores.map(({ round, text, isDropped }) =>
    t('results.labelledValue', {
      label: t('results.round', { round }),
      value: isDropped ? t('results.dropped', { score: text }) : text,
    }),
  );
  const { discipline } = view.sheet.sources[0] ?? view.sheet;
  return (
    <Touchable
      href={getEntrantHref(discipline, member.id)}
      label={[name, ...scoreLabels].join(', ')}
      className="gap-2 px-4 py-3 web:hover:bg-raised/40"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold">{name}</Text>
        <Text variant="caption" tone="muted">
          {describeIdentity(t, { ...member, delegation: null })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {scores.map(({ round, text, isDropped }) => (
          <View
            key={round}
            className={`min-w-9 rounded-md px-1 py-0.5 ${isDropped ? 'bg-danger-tint' : 'bg-raised'}`}
          >
            <Text
              tone={isDropped ? 'danger' : 'foreground'}
              align="center"
              isTabular
              className={isDropped ? 'line-through' : ''}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export function TeamMembers({ view, team }: { view: StandingsView; team: Entrant }): ReactElement | null {
  const { t } = useTranslation();
  // Someone who was substituted out and in again has two memberships.
  const members = team.members.filter(
    (member, index) => team.members.findIndex(({ id }) => id === member.id) === index,
  );
  if (members.length === 0) return null;

  const allRounds =
    view.sheet.discipline.preset === 'team-accuracy' ? createTeamScorer(view.sheet)(team) : [];
  const teamRounds = allRounds.slice(
    0,
    allRounds.findLastIndex(({ memberScores }) => memberScores.length > 0) + 1,
  );
  return (
    <>
      <SectionLabel label={t('results.members')} />
      <RowGroup>
        {members.map((member) =>
          teamRounds.length > 0 ? (
            <MemberScores key={member.id} view={view} member={member} teamRounds={teamRounds} />
          ) : (
            <ListRow
              key={member.id}
              title={getPersonName(t, member.name)}
              subtitle={describeIdentity(t, member)}
            />
          ),
        )}
      </RowGroup>
      {teamRounds.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('results.droppedHint')}
        </Text>
      )}
    </>
  );
}
