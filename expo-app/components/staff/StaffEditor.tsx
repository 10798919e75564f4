import type { StaffMember } from '@loadcall/shared/models/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { api } from '@/services/api/httpClient';
import { confirmAction } from '@/store/confirmStore';
import { StaffForm } from './StaffForm';

const ROLE_STYLES = {
  organiser: { icon: 'shield-checkmark', tone: 'accent' },
  volunteer: { icon: 'camera', tone: 'info' },
} as const;

function StaffRow({ member, staffPath }: { member: StaffMember; staffPath: string }): ReactElement {
  const { t } = useTranslation();
  const removeLabel = t('staff.removeNamed', { email: member.email });
  const { mutate: removeMember, isPending } = useServerMutation({
    mutationFn: () => api.delete(`${staffPath}/${member.accountId}`),
    changedPaths: [staffPath],
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: removeLabel,
      message: t('staff.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMember();
  }

  return (
    <ListRow
      {...ROLE_STYLES[member.role]}
      title={member.email}
      subtitle={t(`staff.roles.${member.role}`)}
      actions={
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={removeLabel}
          disabled={isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

export function StaffEditor({ competitionId }: { competitionId: string }): ReactElement {
  const { t } = useTranslation();
  const staffPath = `/competitions/${competitionId}/staff`;
  const query = useServerQuery<StaffMember[]>(staffPath);
  return (
    <>
      <StaffForm staffPath={staffPath} />
      <SectionLabel label={t('staff.current')} />
      <QueryView query={query}>
        {(staff) => (
          <RowGroup>
            {staff.map((member) => (
              <StaffRow key={member.accountId} member={member} staffPath={staffPath} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
