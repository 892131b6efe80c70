import { useForm } from 'react-hook-form';

import type { Match } from '@/api';
import { ReasonField } from '@/components/results';
import { Button, FieldMessage, Sheet, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { applyFormError } from '@/queries/form-errors';
import { useDecideResultMutation } from '@/queries/results';

interface DisputeSheetProps {
  match: Match;
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while hidden, so the reason survives a look at the point log. */
export function DisputeSheet({ match, isVisible, onClose }: DisputeSheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { reason: '' } });
  const decideResult = useDecideResultMutation(match);

  const sendDispute = handleSubmit(({ reason }) =>
    decideResult.mutate(
      { action: 'dispute', reason: reason.trim() },
      {
        onSuccess() {
          onClose();
          showToast(translate('results.dispute.sent'));
        },
        onError: (error) => applyFormError(error, setError, ['reason']),
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={translate('results.dispute.title')}
      subtitle={translate('results.dispute.subtitle')}
      isSaving={decideResult.isPending}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={formState.errors.root?.message} />
          <Button
            label={translate('results.dispute.send')}
            isLoading={decideResult.isPending}
            onPress={sendDispute}
          />
        </>
      }
    >
      <ReasonField
        control={control}
        label={translate('results.dispute.reason')}
        placeholder={translate('results.dispute.placeholder')}
      />
    </Sheet>
  );
}
