import { buildInvitationPath } from '@loadcall/shared/access/invitationLink';
import type { PersonalInvitation } from '@loadcall/shared/models/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeText } from '@/components/access/CodeText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { usePublicOrigin } from '@/hooks/api/useSite';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useCodeActions } from '@/hooks/invitations/useInvitations';
import { InvitationStatusChip } from './InvitationStatusChip';

interface PersonalCodeDialogProps {
  invitation: PersonalInvitation;
  onPrint: () => void;
  onClose: () => void;
}

export function PersonalCodeDialog({ invitation, onPrint, onClose }: PersonalCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId } = useCompetition();
  const origin = usePublicOrigin();
  const { issuePersonalCode, reissueCode, revokeCode, isPending } = useCodeActions();
  const { athleteId, name, status, deviceCount, canManage, activeCode } = invitation;
  return (
    <Dialog title={name} onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <InvitationStatusChip status={status} />
        {deviceCount > 0 && (
          <Text variant="caption" tone="muted">
            {t('invitations.deviceCount', { count: deviceCount })}
          </Text>
        )}
      </View>
      {!canManage && <Banner tone="info" message={t('errors.athlete_in_other_sport')} isAnnounced={false} />}
      {canManage && !activeCode && (
        <Button
          label={t('invitations.issue')}
          isLoading={isPending}
          onPress={() => issuePersonalCode(athleteId)}
        />
      )}
      {activeCode && (
        <>
          <View className="items-center">
            <QrCode
              value={origin + buildInvitationPath({ competitionId, code: activeCode.code })}
              size={220}
              label={t('invitations.qrLabel')}
            />
          </View>
          <CodeText code={activeCode.code} />
          <Button icon="print-outline" label={t('common.print')} onPress={onPrint} />
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={t('invitations.reissue')}
              disabled={isPending}
              onPress={() => reissueCode(athleteId)}
              className="grow"
            />
            <Button
              variant="danger"
              label={t('invitations.revoke')}
              disabled={isPending}
              onPress={() => revokeCode(activeCode.id)}
              className="grow"
            />
          </View>
        </>
      )}
    </Dialog>
  );
}
