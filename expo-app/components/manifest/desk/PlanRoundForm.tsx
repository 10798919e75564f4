import { DEFAULT_INTERVAL_MINUTES, suggestCallTime } from '@loadcall/shared/manifest/callTimes';
import { planRound } from '@loadcall/shared/manifest/planRound';
import { roundPlanSchema, type Aircraft, type PendingRound } from '@loadcall/shared/models/manifest';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { FormMultiChoiceChips, FormNumberField } from '@/components/ui/form/FormFields';
import { FormVenueDateTime } from '@/components/ui/form/FormVenueDateTime';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SaveBar } from '@/components/ui/SaveBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDesk, useDeskHref } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { useCompetition } from '@/hooks/useRecords';
import { getServerNow } from '@/store/clockStore';
import { formatRound } from '@/utils/loadText';
import { goBack } from '@/utils/navigation';
import { PlanPreview } from './PlanPreview';

const timingSchema = roundPlanSchema.omit({ disciplineId: true, round: true });

function findRound(rounds: PendingRound[], disciplineId?: string, round?: number): PendingRound | undefined {
  return rounds.find(
    (candidate) => candidate.disciplineId === disciplineId && candidate.round === (round ?? candidate.round),
  );
}

export function PlanRoundForm({
  pendingRounds,
  fleet,
}: {
  pendingRounds: PendingRound[];
  fleet: Aircraft[];
}): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const deskHref = useDeskHref();
  const { loads } = useDesk().manifest;
  const params = useLocalSearchParams<{ disciplineId?: string; round?: string }>();
  const [selection, setSelection] = useState(
    findRound(pendingRounds, params.disciplineId, Number(params.round)) ?? pendingRounds[0],
  );
  const request = useDeskRequest(() => goBack(deskHref));
  const { control, handleSubmit } = useZodForm(timingSchema, {
    aircraftIds: fleet.map(({ id }) => id),
    firstCallTime: suggestCallTime(loads, competition, getServerNow()),
    intervalMinutes: DEFAULT_INTERVAL_MINUTES,
  });

  // Undefined once another clerk has planned the selected round, which must not select the next one.
  const pendingRound = findRound(pendingRounds, selection?.disciplineId, selection?.round);
  const timing = timingSchema.safeParse(useWatch({ control })).data;
  const selectedFleet =
    timing?.aircraftIds.flatMap((aircraftId) => fleet.filter(({ id }) => id === aircraftId)) ?? [];
  const disciplineNamesById = new Map(
    pendingRounds.map(({ disciplineId, disciplineName }) => [disciplineId, disciplineName]),
  );
  const disciplineRounds = pendingRounds.filter(
    ({ disciplineId }) => disciplineId === selection?.disciplineId,
  );
  const createLoads = handleSubmit((values) => {
    const data = { ...values, disciplineId: selection?.disciplineId, round: selection?.round };
    request.mutate({ method: 'POST', subpath: 'manifest/plan', data });
  });

  return (
    <>
      <ScrollBody width="narrow">
        <Field label={t('manifestDesk.discipline')}>
          <ChoiceChips
            label={t('manifestDesk.discipline')}
            options={[...disciplineNamesById].map(([value, label]) => ({ value, label }))}
            value={selection?.disciplineId}
            onChange={(disciplineId) => setSelection(findRound(pendingRounds, disciplineId))}
          />
        </Field>
        <Field label={t('manifestDesk.round')}>
          <ChoiceChips
            label={t('manifestDesk.round')}
            options={disciplineRounds.map(({ round }) => ({
              value: round,
              label: t('manifest.round', { round }),
            }))}
            value={selection?.round}
            onChange={(round) => setSelection(findRound(pendingRounds, selection?.disciplineId, round))}
          />
        </Field>
        <FormMultiChoiceChips
          control={control}
          name="aircraftIds"
          label={t('manifest.aircraft')}
          options={fleet.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormVenueDateTime
          control={control}
          name="firstCallTime"
          label={t('manifestDesk.firstCall')}
          zone={competition.zone}
        />
        <FormNumberField control={control} name="intervalMinutes" label={t('manifestDesk.interval')} />
        {pendingRound && timing && <PlanPreview {...planRound(pendingRound.groups, selectedFleet, timing)} />}
      </ScrollBody>
      {pendingRound && (
        <SaveBar
          isVisible
          message={formatRound(t, pendingRound)}
          saveLabel={t('manifestDesk.createLoads')}
          isSaving={request.isPending}
          onSave={createLoads}
        />
      )}
    </>
  );
}
