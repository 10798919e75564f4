import { isCodeMissing } from '@loadcall/shared/access/personalInvitations';
import type { PersonalInvitation } from '@loadcall/shared/models/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useInvitationPrinter } from '@/hooks/invitations/useInvitationPrinter';
import { useCodeActions } from '@/hooks/invitations/useInvitations';
import { buildSlips } from '@/utils/invitations/invitationSheets';

export function PersonalCodesSummary({ invitations }: { invitations: PersonalInvitation[] }): ReactElement {
  const { t } = useTranslation();
  const { issueMissingCodes, isPending: isIssuing } = useCodeActions();
  const { mutate: printSlips, isPending: isPrinting } = useInvitationPrinter(buildSlips);
  const redeemedCount = invitations.filter(({ status }) => status === 'redeemed').length;
  const missingCount = invitations.filter(isCodeMissing).length;
  return (
    <Card className="gap-3">
      <Text variant="heading">
        {t('invitations.progress', { redeemed: redeemedCount, total: invitations.length })}
      </Text>
      <ProgressSegments value={redeemedCount} total={invitations.length} tone="success" />
      <Text variant="caption" tone="muted">
        {t('invitations.personalHint')}
      </Text>
      {invitations.some(({ canManage }) => !canManage) && (
        <Text variant="caption" tone="warning">
          {t('invitations.otherSports')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        {missingCount > 0 && (
          <Button
            label={t('invitations.issueMissing', { count: missingCount })}
            isLoading={isIssuing}
            onPress={issueMissingCodes}
            className="grow"
          />
        )}
        <Button
          variant={missingCount > 0 ? 'secondary' : 'primary'}
          icon="print-outline"
          label={t('invitations.printSlips')}
          disabled={!invitations.some(({ activeCode }) => activeCode)}
          isLoading={isPrinting}
          onPress={() => printSlips(invitations)}
          className="grow"
        />
      </View>
    </Card>
  );
}
