import { useState } from 'react';

import type { Enrolment, Tournament } from '@/api';
import { Button, FieldMessage } from '@/components/ui';
import { translate } from '@/i18n';

import { WithdrawDialog } from './withdraw-dialog';

type WithdrawButtonProps = { tournament: Tournament; enrolment: Enrolment; onDone: () => void };

export function WithdrawButton({ tournament, enrolment, onDone }: WithdrawButtonProps) {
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
          onDone={onDone}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
