import { MAX_TEAM_SIZE } from '@loadcall/shared/constants/roster';
import type { Athlete } from '@loadcall/shared/models/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { moveItem } from '@/utils/arrays';
import { getPersonName } from '@/utils/roster/athleteText';
import { AthletePickerButton } from './AthletePickerButton';
import { AthleteRow } from './AthleteRow';

interface MemberEditorProps {
  athletes: Athlete[];
  preferredDelegation?: string | null;
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
}

export function MemberEditor({
  athletes,
  preferredDelegation,
  memberIds,
  onChange,
}: MemberEditorProps): ReactElement {
  const { t } = useTranslation();
  const members = memberIds.flatMap((memberId) => athletes.find(({ id }) => id === memberId) ?? []);

  function renderMember(member: Athlete, index: number): ReactElement {
    const name = getPersonName(t, member.name);
    const actions = (
      <>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            tone="muted"
            label={t('roster.moveUp', { name })}
            onPress={() => onChange(moveItem(memberIds, memberIds.indexOf(member.id), index - 1))}
          />
        )}
        <IconButton
          icon="close"
          tone="muted"
          label={t('roster.removeMember', { name })}
          onPress={() => onChange(memberIds.filter((id) => id !== member.id))}
        />
      </>
    );
    return <AthleteRow key={member.id} athlete={member} actions={actions} />;
  }

  return (
    <>
      {members.length > 0 && <RowGroup>{members.map(renderMember)}</RowGroup>}
      {members.length < MAX_TEAM_SIZE && (
        <AthletePickerButton
          label={t('roster.addMember')}
          athletes={athletes.filter(({ id }) => !memberIds.includes(id))}
          preferredDelegation={preferredDelegation}
          onSelect={(athleteId) => onChange([...memberIds, athleteId])}
        />
      )}
    </>
  );
}
