import { canOpenSection, isSectionClosed, type Viewer } from '@loadcall/shared/access/viewer';
import { SECTIONS, type Section } from '@loadcall/shared/constants/competition';
import type { Competition } from '@loadcall/shared/models/competition';
import { getStatus } from '@loadcall/shared/time/status';
import { getServerNow } from '@/store/clockStore';

export function listSections(competition: Competition): Section[] {
  return SECTIONS.filter((section) => section !== 'manifest' || competition.hasAircraft);
}

/** The path of the first section that is neither locked nor closed for `viewer`. */
export function getCompetitionHref(competition: Competition, viewer: Viewer): string {
  const status = getStatus(competition, getServerNow());
  const firstOpenSection = listSections(competition).find(
    (section) => canOpenSection(viewer, competition, section) && !isSectionClosed(section, status),
  );
  return `/competitions/${competition.id}/${firstOpenSection ?? 'results'}`;
}
