import { shiftWaitingCalls, suggestShiftMinutes } from '@loadcall/shared/manifest/resume';
import { resumeInputSchema, type Hold } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormNumberField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDesk } from '@/hooks/manifest/useDeskData';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { useFormat } from '@/hooks/ui/useFormat';
import { getServerNow } from '@/store/clockStore';

export function ResumeDialog({ hold, onClose }: { hold: Hold; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { zone } = useCompetition();
  const { loads, revision } = useDesk().manifest;
  const request = useDeskRequest(onClose);
  const { control, handleSubmit } = useZodForm(resumeInputSchema, {
    shiftMinutes: suggestShiftMinutes(hold, getServerNow()),
  });
  const input = resumeInputSchema.safeParse(useWatch({ control })).data;
  const shiftedCalls = shiftWaitingCalls(loads, input?.shiftMinutes ?? 0, getServerNow());
  const resumeJumping = handleSubmit(({ shiftMinutes }) =>
    request.mutate({ method: 'POST', subpath: 'manifest/resume', data: { shiftMinutes, revision } }),
  );
  return (
    <Dialog
      title={t('manifestDesk.resume')}
      onClose={onClose}
      actions={
        <Button
          label={t('manifestDesk.resume')}
          icon="play"
          size="large"
          isLoading={request.isPending}
          onPress={resumeJumping}
        />
      }
    >
      <FormNumberField control={control} name="shiftMinutes" label={t('manifestDesk.shiftMinutes')} />
      {shiftedCalls.length > 0 && (
        <RowGroup>
          {shiftedCalls.map(({ load, callTime }) => (
            <ListRow
              key={load.id}
              title={t('manifest.loadNumber', { number: load.number })}
              subtitle={t('manifest.previousCall', { time: formatTimestamp(load.callTime, zone) })}
              trailing={
                <Text variant="heading" tone="accent" isTabular>
                  {formatTimestamp(callTime, zone)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
