import type { InvitationStatus } from '@loadcall/shared/models/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';

const STATUS_STYLES = {
  none: { tone: 'muted', icon: 'remove-circle-outline' },
  issued: { tone: 'info', icon: 'time' },
  redeemed: { tone: 'success', icon: 'checkmark-circle' },
  revoked: { tone: 'danger', icon: 'close-circle' },
} as const;

export function InvitationStatusChip({ status }: { status: InvitationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`invitations.status.${status}`)} {...STATUS_STYLES[status]} />;
}
