import type { Load } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTDOWN_TONES, STATUS_STYLES } from '@/components/manifest/loadStyles';
import { Chip } from '@/components/ui/Chip';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { CountdownMode } from '@/hooks/manifest/useManifest';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

export function NextLoadChip({
  load,
  countdownMode,
}: {
  load: Load;
  countdownMode: CountdownMode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  const loadName = t('manifest.loadNumber', { number: load.number });
  if (load.status === 'boarding') {
    return (
      <Chip {...STATUS_STYLES.boarding} label={joinDetails(loadName, t('manifest.statuses.boarding'))} />
    );
  }
  const callText = countdownMode === 'held' ? t('manifest.onHold') : formatTimestamp(load.callTime, zone);
  return (
    <Chip icon="airplane" tone={COUNTDOWN_TONES[countdownMode]} label={joinDetails(loadName, callText)} />
  );
}
