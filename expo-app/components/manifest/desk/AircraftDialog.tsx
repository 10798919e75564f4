import { aircraftInputSchema, capacitySchema, type Aircraft } from '@loadcall/shared/models/manifest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormNumberField, FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useDeskRequest } from '@/hooks/manifest/useDeskRequest';
import { useGuardedClose } from '@/hooks/navigation/useUnsavedChangesGuard';

const formSchema = aircraftInputSchema.extend({ capacity: capacitySchema });

/** Adds an aircraft, or edits `aircraft`. */
export function AircraftDialog({
  aircraft,
  onClose,
}: {
  aircraft?: Aircraft;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const request = useDeskRequest(onClose);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useZodForm(formSchema, { name: aircraft?.name ?? '', capacity: aircraft?.capacity ?? undefined });
  const closeDialog = useGuardedClose(isDirty, onClose);
  const subpath = aircraft ? `aircraft/${aircraft.id}` : 'aircraft';
  const saveAircraft = handleSubmit((data) =>
    request.mutate({ method: aircraft ? 'PUT' : 'POST', subpath, data }),
  );

  const actions = (
    <>
      {aircraft && (
        <Button
          variant="danger"
          label={t('common.delete')}
          disabled={request.isPending}
          onPress={() => request.mutate({ method: 'DELETE', subpath })}
        />
      )}
      <Button label={t('common.save')} isLoading={request.isPending} onPress={saveAircraft} />
    </>
  );
  return (
    <Dialog title={aircraft?.name ?? t('manifestDesk.addAircraft')} onClose={closeDialog} actions={actions}>
      <FormTextField control={control} name="name" label={t('common.name')} autoCorrect={false} />
      <FormNumberField
        control={control}
        name="capacity"
        label={t('manifestDesk.capacity')}
        onSubmitEditing={saveAircraft}
      />
    </Dialog>
  );
}
