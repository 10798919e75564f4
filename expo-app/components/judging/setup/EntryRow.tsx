import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { EntryCandidate } from '@/hooks/judging/useEntryCandidates';
import { moveItem } from '@/utils/arrays';
import { describeAthlete } from '@/utils/roster/athleteText';

interface EntryRowProps {
  candidate: EntryCandidate;
  entered: EntryCandidate[];
  hasScores: boolean;
  onChange: (entered: EntryCandidate[]) => void;
}

export function EntryRow({ candidate, entered, hasScores, onChange }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = candidate;
  const index = entered.findIndex((entrant) => entrant.id === id);
  const actions =
    index < 0 ? (
      <IconButton
        icon="add-circle"
        tone="accent"
        label={t('judging.addEntrant', { name })}
        onPress={() => onChange([...entered, candidate])}
      />
    ) : (
      <>
        <IconButton
          icon="arrow-up"
          tone="muted"
          label={t('judging.moveEarlier', { name })}
          disabled={index === 0}
          onPress={() => onChange(moveItem(entered, index, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          tone="muted"
          label={t('judging.moveLater', { name })}
          disabled={index === entered.length - 1}
          onPress={() => onChange(moveItem(entered, index, index + 1))}
        />
        {!hasScores && (
          <IconButton
            icon="close"
            tone="danger"
            label={t('judging.removeEntrant', { name })}
            onPress={() => onChange(entered.filter((entrant) => entrant.id !== id))}
          />
        )}
      </>
    );
  return (
    <Card isPadded={false}>
      <ListRow
        leading={
          index >= 0 && (
            <Text variant="numberSmall" tone="accent" className="min-w-5 shrink-0">
              {index + 1}
            </Text>
          )
        }
        title={name}
        subtitle={describeAthlete(t, candidate)}
        actions={actions}
      />
    </Card>
  );
}
