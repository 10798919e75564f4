const TEAM_SIZE = 5;

/** A CSV entry sheet with teams of five. `sportNames` are assigned to the teams in turn. */
export function buildEntrySheet(athleteCount: number, sportNames = ['']) {
  const rows = Array.from({ length: athleteCount }, (_, index) => {
    const teamIndex = Math.floor(index / TEAM_SIZE);
    const gender = index % 3 === 0 ? 'F' : 'M';
    const sportName = sportNames[teamIndex % sportNames.length];
    return `Athlete ${index + 1},${index + 1},Nation ${(teamIndex % 80) + 1},${gender},Team ${teamIndex + 1},Accuracy,${sportName}`;
  });
  return ['Name,Bib,Delegation,Gender,Team,Category,Sport', ...rows].join('\n');
}
