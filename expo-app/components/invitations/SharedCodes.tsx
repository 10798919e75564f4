import { buildInvitationPath } from '@loadcall/shared/access/invitationLink';
import type { SharedCode } from '@loadcall/shared/models/access';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeText } from '@/components/access/CodeText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { usePublicOrigin } from '@/hooks/api/useSite';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useInvitationPrinter } from '@/hooks/invitations/useInvitationPrinter';
import { useCodeActions } from '@/hooks/invitations/useInvitations';
import { useLayout } from '@/hooks/ui/useLayout';
import { showToast } from '@/store/toastStore';
import { buildPoster } from '@/utils/invitations/invitationSheets';

function SharedCodeCard({ id, code, deviceCount }: SharedCode): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const isSideBySide = isWide && !isLargeText;
  const competition = useCompetition();
  const link = usePublicOrigin() + buildInvitationPath({ competitionId: competition.id, code });
  const { revokeCode, isPending } = useCodeActions();
  const { mutate: printPoster } = useInvitationPrinter(buildPoster);

  async function copyLink(): Promise<void> {
    if (await setStringAsync(link)) showToast({ tone: 'success', message: t('common.copied') });
  }

  return (
    <Card className={`items-center gap-4 ${isSideBySide ? 'flex-row' : ''}`}>
      <QrCode value={link} size={220} label={t('invitations.qrLabel')} />
      <View className={`gap-3 ${isSideBySide ? 'flex-1' : 'w-full'}`}>
        <CodeText code={code} />
        <Text variant="caption" tone="muted" align="center">
          {t('invitations.deviceCount', { count: deviceCount })}
        </Text>
        <Button icon="print-outline" label={t('invitations.printPoster')} onPress={() => printPoster(code)} />
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            icon="link"
            label={t('invitations.copyLink')}
            onPress={copyLink}
            className="grow"
          />
          <Button
            variant="danger"
            label={t('invitations.revoke')}
            isLoading={isPending}
            onPress={() => revokeCode(id)}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}

export function SharedCodes({ codes }: { codes: SharedCode[] }): ReactElement {
  const { t } = useTranslation();
  const { issueSharedCode, isPending } = useCodeActions();
  const createAction = {
    label: t('invitations.createShared'),
    isLoading: isPending,
    onPress: issueSharedCode,
  };
  if (codes.length === 0) {
    return (
      <EmptyState
        icon="qr-code"
        title={t('invitations.sharedEmpty')}
        message={t('invitations.sharedHint')}
        action={createAction}
      />
    );
  }
  return (
    <List
      data={codes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SharedCodeCard {...item} />}
      header={<Text tone="muted">{t('invitations.sharedHint')}</Text>}
      footer={<Button variant="ghost" icon="add" {...createAction} />}
    />
  );
}
