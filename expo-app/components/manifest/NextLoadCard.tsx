import { findNextCall } from '@loadcall/shared/manifest/nextCall';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadLinkCard } from './LoadLinkCard';

interface NextLoadCardProps {
  competition: Competition;
  /** Team and athlete ids. */
  ids: string[];
}

export function NextLoadCard({ competition, ids }: NextLoadCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadLinkCard
      competition={competition}
      title={t('manifest.nextLoad')}
      selectLoad={(loads) => findNextCall(loads, ids)?.load}
    />
  );
}
