import { SECTIONS } from '@loadcall/shared/constants/competition';
import type { Access } from '@loadcall/shared/models/access';
import type { UseMutationResult } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { redeemInvitation } from '@/services/unlock';
import { showToast } from '@/store/toastStore';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competitionLinks';
import { useCompetition } from './useRecords';
import { useServerMutation } from './useServerMutation';

/** Redeems a code, then opens the section in the route's `section` parameter, or the competition. */
export function useUnlock(onError: (error: Error) => void): UseMutationResult<Access, Error, string> {
  const { t } = useTranslation();
  const competition = useCompetition();
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section);
  const path = `/competitions/${competition.id}`;

  return useServerMutation({
    mutationFn: (code: string) => redeemInvitation({ competitionId: competition.id, code }),
    onError,
    onSuccess({ pass }) {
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
