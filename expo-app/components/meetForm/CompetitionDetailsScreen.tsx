import { useMemo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { AboutFields, AccessFields, VenueFields } from './CompetitionFields';
import { buildCompetitionValues, competitionFormSchema } from './competitionForm';
import { DatesFields } from './DatesFields';
import { LifecycleActions } from './LifecycleActions';
import { useDetailsForm } from './useDetailsForm';

export function CompetitionDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const path = `/competitions/${competition.id}`;
  const storedValues = useMemo(() => buildCompetitionValues(competition), [competition]);
  const { form, saveBarProps, allowLeaving } = useDetailsForm(path, competitionFormSchema, storedValues);
  return (
    <Screen
      title={t('organise.links.details')}
      subtitle={competition.name}
      backHref={`${path}/organise`}
      status={<StatusChip range={competition} maxScale={MAX_HEADER_TEXT_SCALE} />}
      width="narrow"
      footer={<SaveBar {...saveBarProps} />}
    >
      <FormProvider {...form}>
        <Section label={t('meetForm.steps.about')}>
          <AboutFields />
        </Section>
        <Section label={t('meetForm.steps.venue')}>
          <VenueFields />
        </Section>
        <Section label={t('meetForm.steps.dates')}>
          <DatesFields />
        </Section>
        <Section label={t('meetForm.steps.access')}>
          <AccessFields />
        </Section>
      </FormProvider>
      <LifecycleActions
        path={path}
        record={competition}
        deleteWarning={t('meetForm.deleteCompetitionHint')}
        allowLeaving={allowLeaving}
      />
    </Screen>
  );
}
