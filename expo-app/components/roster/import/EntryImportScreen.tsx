import { hasNameField } from '@loadcall/shared/roster/entryFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRowErrorList } from '@/components/sheets/SheetRowErrorList';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StepButtons } from '@/components/ui/StepButtons';
import { Steps } from '@/components/ui/Steps';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { useEntryImport, type EntryImportState } from '@/hooks/roster/useEntryImport';
import { showToast } from '@/store/toastStore';
import { goBack } from '@/utils/navigation/goBack';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { ColumnsStep } from './ColumnsStep';
import { PreviewList } from './PreviewList';
import { SheetStep } from './SheetStep';

const STEPS = ['sheet', 'columns', 'preview'] as const;

function isStepComplete(state: EntryImportState): boolean {
  if (state.step === 'sheet') return state.sheet !== null;
  if (state.step === 'columns') return hasNameField(state.choices.columns.map(({ field }) => field));
  return state.summary.rowErrorCount === 0;
}

export function EntryImportScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const backHref = `/competitions/${competition.id}/organise/roster`;
  const { state, setState, error, isPending, goToNextStep, goToPreviousStep } = useEntryImport(competition);
  const { allowLeaving } = useUnsavedChangesGuard(state.sheet !== null);

  function handleImported(): void {
    allowLeaving();
    goBack(backHref);
    showToast({ tone: 'success', message: t('entryImport.imported') });
  }

  const header = (
    <>
      <Steps
        labels={STEPS.map((step) => t(`entryImport.steps.${step}`))}
        currentIndex={STEPS.indexOf(state.step)}
      />
      {error && <Banner tone="danger" message={getErrorMessage(t, error)} />}
    </>
  );
  return (
    <Screen
      title={t('entryImport.title')}
      subtitle={competition.name}
      backHref={backHref}
      isScrollable={false}
      footer={
        <StepButtons
          onPrevious={state.step === 'sheet' ? undefined : goToPreviousStep}
          onNext={() => goToNextStep(handleImported)}
          nextLabel={state.step === 'preview' ? t('entryImport.import') : undefined}
          isNextDisabled={!isStepComplete(state)}
          isLoading={isPending}
        />
      }
    >
      {state.step === 'preview' && isStepComplete(state) ? (
        <PreviewList summary={state.summary} header={header} />
      ) : (
        <ScrollBody key={state.step} width="narrow">
          {header}
          {state.step === 'sheet' && (
            <SheetStep sheet={state.sheet} onChange={(sheet) => setState({ ...state, sheet })} />
          )}
          {state.step === 'columns' && (
            <ColumnsStep choices={state.choices} onChange={(choices) => setState({ ...state, choices })} />
          )}
          {state.step === 'preview' && (
            <SheetRowErrorList
              {...state.summary}
              getMessage={({ code, values }) => t(`entryImport.rowErrors.${code}`, { replace: values })}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
