import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode, NetworkError } from '@/api';
import { Button, Column, Notice, Screen, Text, TextField } from '@/components/ui';
import { translate } from '@/i18n';
import { useVerifyCodeMutation } from '@/queries/account';
import { typography } from '@/theme';

import { CODE_LENGTH, parseCode } from './parse-code';
import { ResendButton } from './resend-button';
import { getSignInErrorMessage } from './sign-in-errors';

export function SignInCodeScreen() {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation();
  const { error, isPending } = verifyCode;
  const isCodeWrong = hasErrorCode(error, 'invalid_sign_in_code');

  function changeCode(text: string) {
    const newCode = parseCode(text);
    if (isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: newCode });
    else verifyCode.reset();
  }

  return (
    <Screen title={translate('signIn.code.title')} fallbackHref="/sign-in">
      <Column gap="lg">
        <Column gap="none">
          <Text variant="lead" color="textSecondary">
            {translate('signIn.code.sentTo')}
          </Text>
          <Text variant="lead">{email}</Text>
        </Column>
        <TextField
          label={translate('signIn.code.label')}
          hint={translate('signIn.code.hint')}
          error={isCodeWrong ? getSignInErrorMessage(error) : undefined}
          value={code}
          onChangeText={changeCode}
          placeholder={'–'.repeat(CODE_LENGTH)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        {error && !isCodeWrong && <Notice tone="danger" message={getSignInErrorMessage(error)} />}
        <Button
          label={translate(
            error instanceof NetworkError ? 'signIn.tryAgain' : 'signIn.code.submit',
          )}
          disabled={code.length < CODE_LENGTH}
          disabledReason={translate('signIn.code.incomplete')}
          isLoading={isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
        <ResendButton email={email} onResent={() => changeCode('')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    height: 72,
    fontFamily: typography.scoreLarge.fontFamily,
    fontSize: typography.scoreLarge.fontSize,
    letterSpacing: 14,
    textAlign: 'center',
  },
});
