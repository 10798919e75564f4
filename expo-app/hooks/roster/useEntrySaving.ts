import type { ErrorCode } from '@loadcall/shared/errors/errorCode';
import { useTranslation } from 'react-i18next';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { hasErrorCode } from '@/services/api/requestError';
import { showToast } from '@/store/toastStore';
import { selectChangedFields } from '@/utils/changedFields';
import { goBack } from '@/utils/navigation/goBack';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { useRosterMutation } from './useRoster';

interface EntrySavingOptions {
  collectionPath: string;
  /** The athlete or team as it was when the form opened. Undefined for a new one. */
  initialEntry: { id: string } | undefined;
  hasChanges: boolean;
  backHref: string;
  /** The refusal that is shown at a field. Any other is shown as a toast. */
  fieldErrorCode: ErrorCode;
  onFieldError: (message: string) => void;
}

interface EntrySaving {
  saveEntry: (input: object) => void;
  isSaving: boolean;
  leaveScreen: () => void;
}

/** Saves the form of an athlete or a team, and guards its unsaved changes. */
export function useEntrySaving({
  collectionPath,
  initialEntry,
  hasChanges,
  backHref,
  fieldErrorCode,
  onFieldError,
}: EntrySavingOptions): EntrySaving {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { allowLeaving } = useUnsavedChangesGuard(hasChanges);

  function leaveScreen(): void {
    allowLeaving();
    goBack(backHref);
    showToast({ tone: 'success', message: t('common.saved') });
  }

  const saveMutation = useRosterMutation(competition, {
    mutationFn: (input: object) =>
      initialEntry
        ? api.patch(`${collectionPath}/${initialEntry.id}`, selectChangedFields(input, initialEntry))
        : api.post(collectionPath, input),
    onSuccess: leaveScreen,
    onError(error) {
      const message = getErrorMessage(t, error);
      if (hasErrorCode(error, fieldErrorCode)) onFieldError(message);
      else showToast({ tone: 'danger', message });
    },
  });
  return { saveEntry: (input) => saveMutation.mutate(input), isSaving: saveMutation.isPending, leaveScreen };
}
