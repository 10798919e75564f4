import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { Text } from '@/components/ui/Text';
import { SPORT_STYLES } from '@/constants/sports';
import { useJoinedCompetitions } from '@/hooks/competition/useJoinedCompetitions';
import { useSearch } from '@/hooks/search/useSearch';
import { getErrorMessage } from '@/utils/text/errorMessage';

interface CompetitionPickerProps {
  onSelect: (competitionId: string) => void;
  onClose: () => void;
}

/** Offers the joined competitions, then the other listed ones that are live or upcoming. */
export function CompetitionPicker({ onSelect, onClose }: CompetitionPickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch('');
  const competitions = [...useJoinedCompetitions(), ...(search.data?.competitions ?? [])];
  const competitionsById = new Map(competitions.map((competition) => [competition.id, competition]));
  const options = [...competitionsById.values()].map(({ id, name, sport, eventName, venueName }) => ({
    value: id,
    label: name,
    description: eventName ?? venueName,
    icon: SPORT_STYLES[sport].icon,
  }));
  const title = t('scanner.chooseCompetition');
  if (options.length > 0)
    return <OptionDialog title={title} options={options} onSelect={onSelect} onClose={onClose} />;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="muted">
        {search.isPending && t('common.loading')}
        {search.isError && getErrorMessage(t, search.error)}
        {search.isSuccess && t('scanner.noCompetitions')}
      </Text>
    </Dialog>
  );
}
