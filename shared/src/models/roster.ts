export interface Athlete {
  id: string;
  name: string;
  bib: string | null;
  delegation: string | null;
  classes: string[];
  /** Withdrawn from the competition that was asked for. */
  withdrawn: boolean;
}

export interface TeamMember extends Athlete {
  position: number;
  firstRound: number;
  /** Set once a substitute has taken over. */
  lastRound: number | null;
}

export interface Team {
  id: string;
  competitionId: string;
  name: string;
  category: string;
  delegation: string | null;
  withdrawn: boolean;
  /** The names of the current members. */
  members: string[];
  athletes: TeamMember[];
}
