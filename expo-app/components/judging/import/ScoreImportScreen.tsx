import type { ImportProblem, ImportSummary, ScoreSheet } from '@loadcall/shared/models/results';
import type { SheetRowError, SheetRowErrors } from '@loadcall/shared/models/sheet';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisciplinePage } from '@/components/judging/DisciplinePage';
import { SheetInput } from '@/components/sheets/SheetInput';
import { SheetRowErrorList } from '@/components/sheets/SheetRowErrorList';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { Text } from '@/components/ui/Text';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { hasErrorCode } from '@/services/api/requestError';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { sendSheet, type SheetSource } from '@/services/sheets/sheetSource';
import { showToast } from '@/store/toastStore';
import { goBack } from '@/utils/navigation/goBack';
import { getJudgingHref } from '@/utils/results/links';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { ImportPreview } from './ImportPreview';

function describeRowError(t: TFunction, { code, values }: SheetRowError<ImportProblem>): string {
  const isScoreProblem = code === 'not_a_score' || code === 'too_many_decimals' || code === 'out_of_range';
  return isScoreProblem
    ? t(`errors.${code}`, { replace: values })
    : t(`judging.import.problems.${code}`, { replace: values });
}

function ImportError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'invalid_sheet_rows'))
    return <Banner tone="danger" message={getErrorMessage(t, error)} />;
  const { rowErrors = [], rowErrorCount = 0 } = error.details as Partial<SheetRowErrors<ImportProblem>>;
  return (
    <SheetRowErrorList
      rowErrors={rowErrors}
      rowErrorCount={rowErrorCount}
      getMessage={(rowError) => describeRowError(t, rowError)}
    />
  );
}

function ScoreImport({ sheet: { discipline } }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState<SheetSource | null>(null);
  const { allowLeaving } = useUnsavedChangesGuard(source !== null);
  const path = `${getDisciplinePath(discipline)}/scores/import`;
  const previewMutation = useMutation({
    mutationFn: (sheet: SheetSource) => sendSheet<ImportSummary>(path, sheet, { preview: true }),
  });
  const saveMutation = useDisciplineMutation(
    (sheet: SheetSource) => sendSheet(path, sheet),
    () => {
      showToast({ tone: 'success', message: t('common.saved') });
      allowLeaving();
      goBack(getJudgingHref(discipline));
    },
  );

  const footer = previewMutation.data ? (
    <StepButtons
      onPrevious={previewMutation.reset}
      nextLabel={t('judging.import.confirm')}
      isLoading={saveMutation.isPending}
      onNext={() => source && saveMutation.mutate(source)}
    />
  ) : (
    <StepButtons
      nextLabel={t('judging.import.preview')}
      isNextDisabled={!source}
      isLoading={previewMutation.isPending}
      onNext={() => source && previewMutation.mutate(source)}
    />
  );
  return (
    <Screen
      title={t('judging.import.title')}
      subtitle={discipline.name}
      backHref={getJudgingHref(discipline)}
      width="narrow"
      footer={footer}
    >
      {previewMutation.error && <ImportError error={previewMutation.error} />}
      {previewMutation.data ? (
        <ImportPreview summary={previewMutation.data} />
      ) : (
        <>
          <Text tone="muted">{t('judging.import.hint')}</Text>
          <SheetInput value={source} onChange={setSource} />
        </>
      )}
    </Screen>
  );
}

export function ScoreImportScreen(): ReactElement {
  return <DisciplinePage>{(sheet) => <ScoreImport sheet={sheet} />}</DisciplinePage>;
}
