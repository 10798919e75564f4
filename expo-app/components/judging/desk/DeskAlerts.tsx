import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_HEADER_TEXT_SCALE } from '@/constants/typography';
import type { ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { refreshPath } from '@/services/api/queryClient';
import { RequestError } from '@/services/api/requestError';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { useConnectionStore } from '@/store/connectionStore';
import { removeDraft, storeDraft, type ScoreDraft } from '@/store/scoreDraftStore';
import { getRoundLabel } from '@/utils/results/labels';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';

function ConflictDialog({
  desk,
  draft,
  title,
}: {
  desk: ScoreDesk;
  draft: ScoreDraft;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const storedValue = String(draft.refusal?.details.storedValue);

  function keepStoredValue(): void {
    removeDraft(draft);
    void refreshPath(getDisciplinePath(desk.view.sheet.discipline));
  }

  function overwriteStoredValue(): void {
    storeDraft({ ...draft, previousValue: storedValue, refusal: undefined });
    desk.submitValue();
  }

  return (
    <Dialog
      title={title}
      onClose={keepStoredValue}
      actions={
        <>
          <Button variant="secondary" label={t('judging.keepTheirs')} onPress={keepStoredValue} />
          <Button label={t('judging.useMine', { value: draft.value })} onPress={overwriteStoredValue} />
        </>
      }
    >
      <Text>{t('errors.score_conflict', { storedValue })}</Text>
    </Dialog>
  );
}

/** Reports the most urgent problem: a refused score, or else a lost connection. */
export function DeskAlerts({ desk }: { desk: ScoreDesk }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { drafts, selectedDraft, view } = desk;
  const draft = selectedDraft?.refusal ? selectedDraft : drafts.find(({ refusal }) => refusal);

  if (!draft?.refusal) {
    if (isOnline) return null;
    const detail = drafts.length > 0 ? t('judging.unsavedCount', { count: drafts.length }) : undefined;
    return (
      <View className="px-3 pt-2">
        <Banner
          icon="cloud-offline"
          message={t('judging.offline')}
          detail={detail}
          maxScale={MAX_HEADER_TEXT_SCALE}
        />
      </View>
    );
  }
  const cellName = joinDetails(
    view.sheet.entrants.find(({ id }) => id === draft.entrantId)?.name,
    getRoundLabel(t, view.sheet, draft),
  );
  if (draft === selectedDraft && draft.refusal.code === 'score_conflict')
    return <ConflictDialog desk={desk} draft={draft} title={cellName} />;

  const message = getErrorMessage(t, new RequestError({ ...draft.refusal, message: '' }));
  return (
    <View className="flex-row items-center gap-1 pe-1 ps-3 pt-2">
      <Touchable onPress={() => desk.selectCell(draft)} className="flex-1 rounded-xl">
        <Banner
          tone="danger"
          message={message}
          detail={joinDetails(t('judging.unsaved'), cellName)}
          maxScale={MAX_HEADER_TEXT_SCALE}
        />
      </Touchable>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('common.discard')}
        onPress={() => removeDraft(draft)}
      />
    </View>
  );
}
