import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, type Team } from '@/api';
import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { useDeleteTeamMutation, useLeaveTeamMutation } from '@/queries/teams';

export function DeleteTeamButton({ team }: { team: Team }) {
  const mutation = useDeleteTeamMutation(team.id);
  return <TeamExitButton action="delete" name={team.name} mutation={mutation} />;
}

export function LeaveTeamButton({ team, memberId }: { team: Team; memberId: string }) {
  const mutation = useLeaveTeamMutation(team.id, memberId);
  return <TeamExitButton action="leave" name={team.name} mutation={mutation} />;
}

type TeamExitButtonProps = {
  action: 'delete' | 'leave';
  name: string;
  mutation: UseMutationResult<unknown, Error, void>;
};

/** Confirms an action after which the user no longer has the team, and returns to My teams. */
function TeamExitButton({ action, name, mutation }: TeamExitButtonProps) {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  function returnToTeamList() {
    setIsConfirming(false);
    showToast(translate(`teams.${action}.done`, { name }));
    router.dismissTo('/my-teams');
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={translate(`teams.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate(`teams.${action}.title`, { name })}
        message={translate(`teams.${action}.message`)}
        confirmLabel={translate(`teams.${action}.confirm`)}
        isLoading={mutation.isPending}
        error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: returnToTeamList })}
        onCancel={closeDialog}
      />
    </>
  );
}
