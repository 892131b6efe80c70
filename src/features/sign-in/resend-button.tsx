import { useState } from 'react';

import { Button, showToast, useNow } from '@/components/ui';
import { formatDuration, translate } from '@/i18n';
import { useRequestCodeMutation } from '@/queries/account';

import { getSignInErrorMessage } from './sign-in-errors';

/** A new code replaces the old one, so the first e-mail gets time to arrive. */
export const RESEND_COOLDOWN_MS = 30_000;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: ResendButtonProps) {
  const requestCode = useRequestCodeMutation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = Math.min(RESEND_COOLDOWN_MS, sentAt + RESEND_COOLDOWN_MS - now);
  const isCoolingDown = remainingMs >= 1000;

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(Date.now());
        showToast(translate('signIn.code.resent'));
        onResent();
      },
      onError: (error) => showToast(getSignInErrorMessage(error), 'danger'),
    });
  }

  return (
    <Button
      variant="text"
      label={
        isCoolingDown
          ? translate('signIn.code.resendIn', { duration: formatDuration(remainingMs) })
          : translate('signIn.code.resend')
      }
      disabled={isCoolingDown}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
