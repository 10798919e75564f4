import { LOAD_STAGES, type LoadStatus } from '@loadcall/shared/constants/manifest';
import { suggestCallTime } from '@loadcall/shared/manifest/callTimes';
import { loadInputSchema, type Aircraft, type Load } from '@loadcall/shared/models/manifest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { SaveBar } from '@/components/ui/SaveBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { VenueDateTimeField } from '@/components/ui/VenueDateTimeField';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk, useDeskHref } from '@/hooks/manifest/useDeskData';
import { useLoadDraft } from '@/hooks/manifest/useLoadDraft';
import { useLoadSaving } from '@/hooks/manifest/useLoadSaving';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { getServerNow } from '@/store/clockStore';
import { goBack } from '@/utils/navigation/goBack';
import { ConflictDialog } from './ConflictDialog';
import { SlotEditor } from './SlotEditor';

const NEW_LOAD_VERSION = 1;

interface LoadFormProps {
  /** Undefined to create a load. */
  load: Load | undefined;
  fleet: Aircraft[];
}

export function LoadForm({ load: openedLoad, fleet }: LoadFormProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const deskHref = useDeskHref();
  const { loads } = useDesk().manifest;
  const [recoveredLoadId, setRecoveredLoadId] = useState<string | null>(null);
  const load = openedLoad ?? loads.find(({ id }) => id === recoveredLoadId);
  const [newLoad] = useState(() => ({
    version: NEW_LOAD_VERSION,
    aircraft: loads.at(-1)?.aircraft ?? fleet[0]?.name ?? '',
    callTime: suggestCallTime(loads, competition, getServerNow()),
    status: 'planned' as const,
    slots: [],
  }));
  const { values, edits, hasConflict, editFields, discardEdits } = useLoadDraft(load ?? newLoad);
  const [isResolvingConflict, setIsResolvingConflict] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(edits !== null);
  const request = useLoadSaving({
    onRecovered: setRecoveredLoadId,
    onSaved() {
      allowLeaving();
      goBack(deskHref);
    },
  });
  const isSaving = request.isPending || request.isSuccess;
  const isCallTimeValid = loadInputSchema.shape.callTime.safeParse(values.callTime).success;

  function sendLoad(version: number): void {
    setIsResolvingConflict(false);
    request.mutate({ loadId: load?.id, version, fields: load && edits ? edits.fields : values });
  }

  function handleSave(): void {
    if (!isCallTimeValid) return;
    if (hasConflict) setIsResolvingConflict(true);
    else sendLoad(edits?.version ?? NEW_LOAD_VERSION);
  }

  function acceptTheirVersion(): void {
    setIsResolvingConflict(false);
    discardEdits();
  }

  return (
    <>
      <ScrollBody width="narrow">
        {hasConflict && !isSaving && <Banner message={t('manifestDesk.conflict')} />}
        <Field label={t('manifest.aircraft')}>
          <ChoiceChips
            label={t('manifest.aircraft')}
            options={fleet.map(({ name }) => ({ value: name, label: name }))}
            value={values.aircraft}
            onChange={(aircraft) => editFields({ aircraft })}
          />
        </Field>
        <VenueDateTimeField
          label={t('manifestDesk.callTime')}
          zone={competition.zone}
          value={values.callTime}
          error={isCallTimeValid ? undefined : t('form.invalid')}
          onChange={(callTime) => editFields({ callTime })}
        />
        {load && (
          <Field label={t('manifestDesk.status')}>
            <ChoiceChips<LoadStatus>
              label={t('manifestDesk.status')}
              options={LOAD_STAGES.map((value) => ({ value, label: t(`manifest.statuses.${value}`) }))}
              value={values.status}
              onChange={(status) => editFields({ status })}
            />
          </Field>
        )}
        <SlotEditor
          slots={values.slots}
          aircraft={fleet.find(({ name }) => name === values.aircraft)}
          onChange={(slots) => editFields({ slots })}
        />
      </ScrollBody>
      <SaveBar
        isVisible={!load || edits !== null}
        isSaving={isSaving}
        onSave={handleSave}
        onDiscard={load && discardEdits}
      />
      {load && isResolvingConflict && (
        <ConflictDialog
          load={load}
          onUseTheirs={acceptTheirVersion}
          onKeepMine={() => sendLoad(load.version)}
          onClose={() => setIsResolvingConflict(false)}
        />
      )}
    </>
  );
}
