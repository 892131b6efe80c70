import { Button, Notice, type ButtonProps } from '@/components/ui';

import { describeRefusal } from './describe-refusal';

/** A sheet's main button, below the reason why its last attempt failed. */
export function SubmitFooter({ error, ...buttonProps }: ButtonProps & { error: Error | null }) {
  return (
    <>
      {error && <Notice tone="danger" message={describeRefusal(error)} />}
      <Button {...buttonProps} />
    </>
  );
}
