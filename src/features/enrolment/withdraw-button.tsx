import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Enrolment, Tournament } from '@/api';
import { Button, FieldMessage } from '@/components/ui';
import { translate } from '@/i18n';

import { WithdrawDialog } from './withdraw-dialog';

export function WithdrawButton({
  tournament,
  enrolment,
}: {
  tournament: Tournament;
  enrolment: Enrolment;
}) {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  if (tournament.status === 'running')
    return <FieldMessage hint={translate('enrolment.withdraw.runningNote')} />;

  return (
    <>
      <Button
        variant="dangerText"
        label={translate('enrolment.withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <WithdrawDialog
          enrolment={enrolment}
          action="withdraw"
          onDone={() => router.dismissTo(`/tournaments/${tournament.id}`)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
