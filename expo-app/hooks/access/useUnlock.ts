import type { Invitation } from '@loadcall/shared/access/invitationLink';
import { SECTIONS } from '@loadcall/shared/constants/competition';
import type { Access } from '@loadcall/shared/models/access';
import type { Competition } from '@loadcall/shared/models/competition';
import type { UseMutationResult } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { redeemInvitation } from '@/services/access/unlock';
import { queryClient } from '@/services/api/queryClient';
import { buildCompetitionQuery } from '@/services/api/records';
import { showToast } from '@/store/toastStore';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';

interface UnlockResult {
  competition: Competition;
  access: Access;
}

async function unlockCompetition(invitation: Invitation): Promise<UnlockResult> {
  // A link from another site fails here with `not_found`, before its code is sent.
  const competition = await queryClient.ensureQueryData(buildCompetitionQuery(invitation.competitionId));
  return { competition, access: await redeemInvitation(invitation) };
}

/** Redeems an invitation, then opens the section in the route's `section` parameter, or the competition. */
export function useUnlock(
  onError: (error: Error) => void,
): UseMutationResult<UnlockResult, Error, Invitation> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section);

  return useServerMutation({
    mutationFn: unlockCompetition,
    onError,
    onSuccess({ competition, access: { pass } }) {
      const path = `/competitions/${competition.id}`;
      showToast({
        tone: 'success',
        message: pass ? t('unlock.personalSuccess', { name: pass.holderName }) : t('unlock.success'),
        action: pass ? { label: t('pass.title'), onPress: () => router.push(`${path}/pass`) } : undefined,
      });
      // On a slow connection, the user can have left before the answer arrives.
      if (!navigation.isFocused()) return;
      router.dismissTo(
        section ? `${path}/${section}` : getCompetitionHref(competition, useViewerStore.getState()),
      );
    },
  });
}
