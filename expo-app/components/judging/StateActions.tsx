import type { Discipline, StateChange } from '@loadcall/shared/models/discipline';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { api } from '@/services/api/httpClient';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { confirmAction } from '@/store/confirmStore';
import { ReasonDialog } from './ReasonDialog';

export function StateActions({
  discipline,
  hasUnsavedScores,
}: {
  discipline: Discipline;
  hasUnsavedScores: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isReopening, setIsReopening] = useState(false);
  const { mutate, isPending } = useDisciplineMutation(
    (change: StateChange) => api.put(`${getDisciplinePath(discipline)}/state`, change),
    () => setIsReopening(false),
  );

  async function declareOfficial(): Promise<void> {
    const label = t('judging.declareOfficial');
    if (await confirmAction({ title: label, message: t('judging.officialMessage'), confirmLabel: label }))
      mutate({ state: 'official' });
  }

  if (discipline.state === 'official') {
    return (
      <>
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t('judging.reopen')}
          onPress={() => setIsReopening(true)}
        />
        {isReopening && (
          <ReasonDialog
            title={t('judging.reopen')}
            isSaving={isPending}
            onSave={(reason) => mutate({ state: 'provisional', reason })}
            onClose={() => setIsReopening(false)}
          />
        )}
      </>
    );
  }
  const isUnderProtest = discipline.state === 'protest';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="flag-outline"
        label={isUnderProtest ? t('judging.closeProtest') : t('judging.openProtest')}
        disabled={isPending}
        onPress={() => mutate({ state: isUnderProtest ? 'provisional' : 'protest' })}
        className="grow"
      />
      <Button
        variant="secondary"
        icon="ribbon-outline"
        label={t('judging.declareOfficial')}
        disabled={isPending || isUnderProtest || hasUnsavedScores}
        onPress={declareOfficial}
        className="grow"
      />
    </View>
  );
}
