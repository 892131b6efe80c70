import { getErrorMessage, hasErrorCode, type TeamMember } from '@/api';
import { ConfirmDialog } from '@/components/ui';
import { translate } from '@/i18n';
import { useRemoveMemberMutation, useTransferCaptaincyMutation } from '@/queries/teams';

type MemberDialogProps = {
  teamId: string;
  member: TeamMember;
  onDone: () => void;
  onCancel: () => void;
};

export function MakeCaptainDialog({ teamId, member, onDone, onCancel }: MemberDialogProps) {
  const mutation = useTransferCaptaincyMutation(teamId, member.id);
  const errorMessage = hasErrorCode(mutation.error, 'captain_already_enrolled')
    ? translate('teams.member.alreadyCaptain', { name: member.name })
    : getErrorMessage(mutation.error);

  return (
    <ConfirmDialog
      title={translate('teams.member.makeCaptainTitle', { name: member.name })}
      message={translate('teams.member.makeCaptainMessage')}
      confirmLabel={translate('teams.member.makeCaptainConfirm')}
      isLoading={mutation.isPending}
      error={mutation.isError ? errorMessage : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onDone })}
      onCancel={onCancel}
    />
  );
}

export function RemoveMemberDialog({ teamId, member, onDone, onCancel }: MemberDialogProps) {
  const mutation = useRemoveMemberMutation(teamId, member.id);
  return (
    <ConfirmDialog
      isDestructive
      title={translate('teams.member.removeTitle', { name: member.name })}
      message={translate('teams.member.removeMessage')}
      confirmLabel={translate('teams.member.removeConfirm')}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onDone })}
      onCancel={onCancel}
    />
  );
}
