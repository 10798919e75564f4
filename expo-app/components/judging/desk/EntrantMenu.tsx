import type { Entrant } from '@loadcall/shared/models/results';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { api } from '@/services/api/httpClient';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { ReasonDialog } from '../ReasonDialog';

/** The rarer actions on the selected entrant: cut, clear and disqualify. */
export function EntrantMenu({ desk, entrant }: { desk: ScoreDesk; entrant: Entrant }): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'menu' | 'reason' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { mutate, isPending } = useDisciplineMutation(
    (reason: string) =>
      api.patch(`${getDisciplinePath(desk.view.sheet.discipline)}/entrants/${entrant.id}`, {
        disqualified: !entrant.disqualified,
        reason,
      }),
    closeDialog,
  );
  const disqualifyLabel = entrant.disqualified ? t('judging.reinstate') : t('judging.disqualify');

  function enterValue(value: string): void {
    closeDialog();
    desk.enterValue(value);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="secondary"
        label={t('judging.moreActions')}
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <Dialog title={entrant.name} onClose={closeDialog}>
          {!desk.selection.isJumpOff && (
            <Button
              variant="secondary"
              size="large"
              icon="cut-outline"
              label={t('results.marks.CUT')}
              onPress={() => enterValue('CUT')}
            />
          )}
          <Button
            variant="secondary"
            size="large"
            icon="backspace-outline"
            label={t('judging.clearScore')}
            onPress={() => enterValue('')}
          />
          <Button
            variant="danger"
            size="large"
            icon="ban"
            label={disqualifyLabel}
            onPress={() => setOpenDialog('reason')}
          />
        </Dialog>
      )}
      {openDialog === 'reason' && (
        <ReasonDialog title={disqualifyLabel} isSaving={isPending} onSave={mutate} onClose={closeDialog}>
          <Text weight="bold">{entrant.name}</Text>
        </ReasonDialog>
      )}
    </>
  );
}
