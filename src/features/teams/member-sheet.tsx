import { useState } from 'react';

import { getErrorMessage, type MemberRole, type Team, type TeamMember } from '@/api';
import { GuestSheet } from '@/components/roster';
import { FieldMessage, ListCard, ListRow, Select, Sheet } from '@/components/ui';
import { translate } from '@/i18n';
import { useUpdateRoleMutation } from '@/queries/teams';

import { MakeCaptainDialog, RemoveMemberDialog } from './member-dialogs';

const ROLES: MemberRole[] = ['setter', 'outside', 'opposite', 'middle', 'libero', 'any'];

type MemberSheetProps = { team: Team; member: TeamMember; onClose: () => void };

export function MemberSheet({ team, member, onClose }: MemberSheetProps) {
  const roleMutation = useUpdateRoleMutation(team.id, member.id);
  const [openAction, setOpenAction] = useState<'editGuest' | 'makeCaptain' | 'remove'>();
  const closeAction = () => setOpenAction(undefined);
  const dialogProps = { teamId: team.id, member, onDone: onClose, onCancel: closeAction };

  return (
    <Sheet title={member.name} preserveTitleCase subtitle={team.name} onClose={onClose}>
      <Select
        label={translate('teams.member.role')}
        options={ROLES.map((value) => ({ value, label: translate(`labels.role.${value}`) }))}
        value={roleMutation.isPending ? roleMutation.variables : member.role}
        error={roleMutation.isError ? getErrorMessage(roleMutation.error) : undefined}
        onChange={(role) => roleMutation.mutate(role)}
      />
      {member.isCaptain ? (
        <FieldMessage hint={translate('teams.member.leaveHint')} />
      ) : (
        <ListCard>
          {member.isGuest ? (
            <ListRow
              icon="create-outline"
              title={translate('teams.guest.edit')}
              onPress={() => setOpenAction('editGuest')}
            />
          ) : (
            <ListRow
              icon="ribbon-outline"
              title={translate('teams.member.makeCaptain')}
              onPress={() => setOpenAction('makeCaptain')}
            />
          )}
          <ListRow
            isDestructive
            icon="person-remove-outline"
            title={translate('teams.member.remove')}
            trailing={null}
            onPress={() => setOpenAction('remove')}
          />
        </ListCard>
      )}
      {openAction === 'editGuest' && (
        <GuestSheet teamId={team.id} guest={member} onClose={closeAction} />
      )}
      {openAction === 'makeCaptain' && <MakeCaptainDialog {...dialogProps} />}
      {openAction === 'remove' && <RemoveMemberDialog {...dialogProps} />}
    </Sheet>
  );
}
