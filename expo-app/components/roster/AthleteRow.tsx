import type { Athlete } from '@loadcall/shared/models/roster';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { describeAthlete, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import { BibBadge } from './BibBadge';

interface AthleteRowProps {
  athlete: Athlete;
  /** Follows the delegation and classes. */
  detail?: string;
  href?: Href;
  actions?: ReactNode;
}

export function AthleteRow({ athlete, detail, href, actions }: AthleteRowProps): ReactElement {
  const { t } = useTranslation();
  const { bib, delegation, classes, withdrawn } = athlete;
  const name = getPersonName(t, athlete.name);
  return (
    <ListRow
      leading={<BibBadge bib={bib} />}
      title={name}
      subtitle={joinDetails(describeAthlete(t, { delegation, classes }), detail)}
      trailing={withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
      label={joinDetails(name, describeAthlete(t, athlete), detail, withdrawn && t('roster.withdrawn'))}
      href={href}
      actions={actions}
    />
  );
}
