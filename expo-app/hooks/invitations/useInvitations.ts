import type { Invitations } from '@loadcall/shared/models/access';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';

export function useInvitationsQuery(): UseQueryResult<Invitations> {
  return useOrganiserQuery(useCompetition(), 'invitations');
}

interface CodeActions {
  issueSharedCode: () => void;
  issuePersonalCode: (athleteId: string) => void;
  issueMissingCodes: () => void;
  /** These two ask for confirmation first. */
  reissueCode: (athleteId: string) => void;
  revokeCode: (codeId: string) => void;
  isPending: boolean;
}

export function useCodeActions(): CodeActions {
  const { t } = useTranslation();
  const path = `/competitions/${useCompetition().id}`;
  const { mutate, isPending } = useServerMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    changedPaths: [`${path}/invitations`],
  });

  function issuePersonalCode(athleteId: string): void {
    mutate(() => api.post(`${path}/codes`, { athleteId }));
  }

  function confirmRevocation(title: string, confirmLabel: string): Promise<boolean> {
    return confirmAction({
      title,
      confirmLabel,
      message: t('invitations.revokeMessage'),
      isDestructive: true,
    });
  }

  return {
    issueSharedCode: () => mutate(() => api.post(`${path}/codes`)),
    issuePersonalCode,
    issueMissingCodes: () => mutate(() => api.post(`${path}/codes/personal`)),
    async reissueCode(athleteId) {
      const isConfirmed = await confirmRevocation(t('invitations.reissueTitle'), t('invitations.reissue'));
      if (isConfirmed) issuePersonalCode(athleteId);
    },
    async revokeCode(codeId) {
      const isConfirmed = await confirmRevocation(t('invitations.revokeTitle'), t('invitations.revoke'));
      if (isConfirmed) mutate(() => api.delete(`${path}/codes/${codeId}`));
    },
    isPending,
  };
}
