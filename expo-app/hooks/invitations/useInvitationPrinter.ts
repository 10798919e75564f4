import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCompetition } from '@/hooks/useRecords';
import { useServerMutation } from '@/hooks/useServerMutation';
import { usePublicOrigin } from '@/hooks/useSite';
import { printSheet } from '@/services/printing';
import type { InvitationSheetContext } from '@/utils/invitationSheets';
import type { PrintSheet } from '@/utils/printDocument';

type SheetBuilder<Input> = (context: InvitationSheetContext, input: Input) => Promise<PrintSheet>;

export function useInvitationPrinter<Input>(
  buildSheet: SheetBuilder<Input>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const context = { t, competition: useCompetition(), origin: usePublicOrigin() };
  return useServerMutation({
    mutationFn: async (input: Input) => printSheet(await buildSheet(context, input)),
  });
}
