import { canOpenSection } from '@loadcall/shared/access/viewer';
import type { Section } from '@loadcall/shared/constants/competition';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useViewerStore } from '@/store/viewerStore';
import { joinDetails } from '@/utils/text/bidi';

interface ReservedSportsProps {
  sports: Competition[];
  section: Section;
  label?: string;
}

/** Names the sports that a merged view leaves out because they reserve `section`, and links to Unlock. */
export function ReservedSports({ sports, section, label }: ReservedSportsProps): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useViewerStore();
  const lockedSports = sports.filter((sport) => !canOpenSection(viewer, sport, section));
  if (lockedSports.length === 0) return null;
  return (
    <>
      {label ? <SectionLabel label={label} /> : null}
      <RowGroup>
        {lockedSports.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="lock-closed"
            tone="muted"
            title={joinDetails(name, t(`sections.${section}`))}
            subtitle={t('errors.reserved')}
            href={`/competitions/${id}/unlock?section=${section}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
