import { DEFAULT_INTERVAL_MINUTES, suggestCallTime } from '@loadcall/shared/manifest/callTimes';
import { planRound } from '@loadcall/shared/manifest/planRound';
import { getJumpKey } from '@loadcall/shared/manifest/slots';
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
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk, useDeskHref } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { getServerNow } from '@/store/clockStore';
import { formatRound } from '@/utils/manifest/loadText';
import { goBack } from '@/utils/navigation/goBack';
import { PlanPreview } from './PlanPreview';

const timingSchema = roundPlanSchema.omit({ disciplineId: true, round: true, isJumpOff: true });

function findRound(rounds: PendingRound[], jumpKey: string | undefined): PendingRound | undefined {
  return rounds.find((round) => getJumpKey(round) === jumpKey);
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
  const params = useLocalSearchParams<{ jump?: string }>();
  const [selection, setSelection] = useState(findRound(pendingRounds, params.jump) ?? pendingRounds[0]);
  const request = useDeskRequest(() => goBack(deskHref));
  const { control, handleSubmit } = useZodForm(timingSchema, {
    aircraftIds: fleet.map(({ id }) => id),
    firstCallTime: suggestCallTime(loads, competition, getServerNow()),
    intervalMinutes: DEFAULT_INTERVAL_MINUTES,
  });

  const selectedKey = selection && getJumpKey(selection);
  // Undefined once another clerk has planned the selected round, which must not select the next one.
  const pendingRound = findRound(pendingRounds, selectedKey);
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
    if (!selection) return;
    const { disciplineId, round, isJumpOff } = selection;
    const data = { ...values, disciplineId, round, isJumpOff };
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
            onChange={(disciplineId) =>
              setSelection(pendingRounds.find((round) => round.disciplineId === disciplineId))
            }
          />
        </Field>
        <Field label={t('manifestDesk.round')}>
          <ChoiceChips
            label={t('manifestDesk.round')}
            options={disciplineRounds.map(({ disciplineName, ...round }) => ({
              value: getJumpKey(round),
              label: formatRound(t, round),
            }))}
            value={selectedKey}
            onChange={(jumpKey) => setSelection(findRound(pendingRounds, jumpKey))}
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
