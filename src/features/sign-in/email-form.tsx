import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';

import { hasErrorCode, NetworkError } from '@/api';
import { Button, Column, Notice, Text, TextField } from '@/components/ui';
import { translate } from '@/i18n';
import { useRequestCodeMutation } from '@/queries/account';
import { applyFieldErrors } from '@/queries/form-errors';

import { getSignInErrorMessage } from './sign-in-errors';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function validateEmail(email: string): string | true {
  if (email.trim() === '') return translate('signIn.emailRequired');
  return EMAIL_PATTERN.test(email.trim()) || translate('signIn.emailInvalid');
}

export function EmailForm() {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const requestCode = useRequestCodeMutation();
  const { error, isPending } = requestCode;

  const sendCode = handleSubmit((values) => {
    if (isPending) return;
    const email = values.email.trim();
    requestCode.mutate(email, {
      onSuccess: () => router.navigate({ pathname: '/sign-in-code', params: { email } }),
      onError: (failure) => applyFieldErrors(failure, setError, ['email']),
    });
  });

  return (
    <Column gap="lg">
      <Controller
        control={control}
        name="email"
        rules={{ validate: validateEmail }}
        render={({ field, fieldState }) => (
          <TextField
            label={translate('signIn.email')}
            icon="mail-outline"
            placeholder={translate('signIn.emailPlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => sendCode()}
          />
        )}
      />
      {error && !hasErrorCode(error, 'validation_failed') && (
        <Notice tone="danger" message={getSignInErrorMessage(error)} />
      )}
      <Button
        label={translate(error instanceof NetworkError ? 'signIn.tryAgain' : 'signIn.sendCode')}
        isLoading={isPending}
        onPress={sendCode}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {translate('signIn.noPassword')}
      </Text>
    </Column>
  );
}
