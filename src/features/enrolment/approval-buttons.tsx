import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, type Enrolment } from '@/api';
import { Button, Column, FieldMessage, Row, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { useApproveEnrolmentMutation } from '@/queries/enrolments';
import { spacing } from '@/theme';

import { WithdrawDialog } from './withdraw-dialog';

export function ApprovalButtons({ enrolment, isFull }: { enrolment: Enrolment; isFull: boolean }) {
  const mutation = useApproveEnrolmentMutation(enrolment.tournamentId);
  const [isDeclining, setIsDeclining] = useState(false);
  const closeDialog = () => setIsDeclining(false);
  const { name } = enrolment.team;

  function approve() {
    mutation.mutate(enrolment.id, {
      onSuccess: () => showToast(translate('enrolment.organizer.approved', { name })),
    });
  }

  return (
    <Column gap="sm" style={styles.container}>
      <Row>
        <Button
          fill
          size="small"
          variant="secondary"
          label={translate('enrolment.decline.action')}
          aria-label={translate('enrolment.decline.actionLabel', { name })}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          fill
          size="small"
          label={translate('enrolment.organizer.approve')}
          aria-label={translate('enrolment.organizer.approveLabel', { name })}
          disabled={isFull}
          isLoading={mutation.isPending}
          onPress={approve}
        />
      </Row>
      <FieldMessage
        hint={isFull ? translate('errors.codes.tournament_full') : undefined}
        error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      />
      {isDeclining && (
        <WithdrawDialog
          enrolment={enrolment}
          action="decline"
          onDone={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
