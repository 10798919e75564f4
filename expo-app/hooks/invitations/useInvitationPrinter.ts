import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { usePublicOrigin } from '@/hooks/api/useSite';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { printSheet } from '@/services/device/printing';
import type { InvitationSheetContext } from '@/utils/invitations/invitationSheets';
import type { PrintSheet } from '@/utils/printing/printDocument';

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
