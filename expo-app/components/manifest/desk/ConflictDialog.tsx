import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk } from '@/hooks/manifest/useDeskData';
import { LoadHeading } from '../LoadHeading';
import { SlotList } from '../SlotList';

interface ConflictDialogProps {
  /** The load as the other clerk saved it. */
  load: Load;
  onUseTheirs: () => void;
  onKeepMine: () => void;
  onClose: () => void;
}

export function ConflictDialog({
  load,
  onUseTheirs,
  onKeepMine,
  onClose,
}: ConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useCompetition();
  const { countdownMode } = useDesk();
  const actions = (
    <>
      <Button variant="secondary" label={t('manifestDesk.useTheirs')} onPress={onUseTheirs} />
      <Button label={t('manifestDesk.keepMine')} onPress={onKeepMine} />
    </>
  );
  return (
    <Dialog title={t('manifestDesk.conflict')} onClose={onClose} actions={actions}>
      <LoadHeading load={load} zone={zone} countdownMode={countdownMode} />
      <SlotList slots={load.slots} renderAction={() => null} />
    </Dialog>
  );
}
