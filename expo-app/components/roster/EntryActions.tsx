import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useRosterMutation } from '@/hooks/roster/useRoster';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';

interface EntryActionsProps {
  /** The API path of the athlete or team. */
  path: string;
  name: string;
  isWithdrawn: boolean;
  canAnonymise?: boolean;
  /** Called after the entry was removed or anonymised. */
  onErased: () => void;
}

export function EntryActions({
  path,
  name,
  isWithdrawn,
  canAnonymise,
  onErased,
}: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const withdrawMutation = useRosterMutation(competition, {
    mutationFn: (withdrawn: boolean) => api.patch(path, { withdrawn }),
  });
  const anonymiseMutation = useRosterMutation(competition, {
    mutationFn: () => api.post(`${path}/anonymise`),
    onSuccess: onErased,
  });
  const removeMutation = useRosterMutation(competition, {
    mutationFn: () => api.delete(path),
    onSuccess: onErased,
  });

  async function withdrawEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('roster.withdrawTitle', { name }),
      message: t('roster.withdrawHint'),
      confirmLabel: t('roster.withdraw'),
    });
    if (isConfirmed) withdrawMutation.mutate(true);
  }

  async function anonymiseEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('roster.anonymiseTitle', { name }),
      message: t('roster.anonymiseHint'),
      confirmLabel: t('roster.anonymise'),
      isDestructive: true,
    });
    if (isConfirmed) anonymiseMutation.mutate();
  }

  async function removeEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('roster.removeTitle', { name }),
      message: t('roster.removeHint'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate();
  }

  return (
    <RowGroup>
      {isWithdrawn ? (
        <ListRow
          icon="enter"
          tone="success"
          title={t('roster.reinstate')}
          onPress={() => withdrawMutation.mutate(false)}
        />
      ) : (
        <ListRow
          icon="exit"
          tone="warning"
          title={t('roster.withdraw')}
          subtitle={t('roster.withdrawHint')}
          onPress={() => void withdrawEntry()}
        />
      )}
      {canAnonymise && (
        <ListRow
          icon="eye-off"
          tone="muted"
          title={t('roster.anonymise')}
          subtitle={t('roster.anonymiseHint')}
          onPress={() => void anonymiseEntry()}
        />
      )}
      <ListRow
        icon="trash"
        tone="danger"
        title={t('common.remove')}
        subtitle={t('roster.removeHint')}
        onPress={() => void removeEntry()}
      />
    </RowGroup>
  );
}
