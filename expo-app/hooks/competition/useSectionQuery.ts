import { canOpenSection, isSectionClosed } from '@loadcall/shared/access/viewer';
import type { Section } from '@loadcall/shared/constants/competition';
import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic, type Topic } from '@loadcall/shared/protocol/topics';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery, type ServerQueryOptions } from '@/hooks/api/useServerQuery';
import { useStatus } from '@/hooks/time/useClock';
import { useViewerStore } from '@/store/viewerStore';

interface SectionAccess {
  isLocked: boolean;
  /** Manifest and Weather after the end. */
  isClosed: boolean;
  /** Null when the section is locked or the competition has ended. */
  topic: Topic | null;
}

export function useSectionAccess(competition: Competition, section: Section): SectionAccess {
  const isLocked = useViewerStore((viewer) => !canOpenSection(viewer, competition, section));
  const status = useStatus(competition);
  return {
    isLocked,
    isClosed: isSectionClosed(section, status),
    topic: isLocked || status === 'ended' ? null : buildTopic(section, competition.id),
  };
}

/**
 * Reads a section and keeps it live. A locked or closed section makes no request.
 * `subpath` is relative to the competition and defaults to the section's name.
 */
export function useSectionQuery<Data>(
  competition: Competition,
  section: Section,
  { subpath = section, ...options }: ServerQueryOptions<Data> & { subpath?: string } = {},
): UseQueryResult<Data> {
  const { isLocked, isClosed, topic } = useSectionAccess(competition, section);
  return useServerQuery<Data>(`/competitions/${competition.id}/${subpath}`, {
    topic,
    ...options,
    enabled: !isLocked && !isClosed && options.enabled,
  });
}
