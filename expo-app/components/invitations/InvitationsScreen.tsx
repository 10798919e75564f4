import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useInvitationsQuery } from '@/hooks/invitations/useInvitations';
import { PersonalCodes } from './PersonalCodes';
import { SharedCodes } from './SharedCodes';

const TABS = ['shared', 'personal'] as const;

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useInvitationsQuery();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = params.tab === 'personal' ? 'personal' : 'shared';
  const options = TABS.map((tab) => ({ value: tab, label: t(`invitations.tabs.${tab}`) }));
  return (
    <Screen
      title={t('invitations.title')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/organise`}
      tabs={
        <Tabs
          label={t('invitations.title')}
          options={options}
          value={selectedTab}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
      isScrollable={false}
    >
      <QueryView query={query} zone={competition.zone}>
        {({ sharedCodes, personalInvitations }) =>
          selectedTab === 'shared' ? (
            <SharedCodes codes={sharedCodes} />
          ) : (
            <PersonalCodes invitations={personalInvitations} />
          )
        }
      </QueryView>
    </Screen>
  );
}
