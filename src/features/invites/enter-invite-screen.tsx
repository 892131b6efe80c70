import { router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, Screen, SectionLabel, TextField } from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import { useResolveInviteKindMutation } from '@/queries/invites';

import { InviteScanner } from './invite-scanner';
import { parseInvite, type ParsedInvite } from './parse-invite';

function openInvite({ code, kind }: Required<ParsedInvite>) {
  router.replace(kind === 'team' ? `/team-invite/${code}` : `/invite/${code}`);
}

export function EnterInviteScreen() {
  const { clipboard } = useDevice();
  const resolveKind = useResolveInviteKindMutation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function handleChangeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  function submitText(submittedText: string) {
    if (submittedText.trim() === '') return setError(translate('invites.enter.empty'));
    const invite = parseInvite(submittedText);
    if (!invite) return setError(translate('invites.enter.malformed'));

    const { code, kind } = invite;
    if (kind) return openInvite({ code, kind });
    resolveKind.mutate(code, {
      onSuccess: (resolvedKind) => openInvite({ code, kind: resolvedKind }),
      onError: (cause) => setError(getErrorMessage(cause)),
    });
  }

  async function handlePaste() {
    const pastedText = await clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') return setError(translate('invites.enter.emptyClipboard'));
    handleChangeText(pastedText);
    submitText(pastedText);
  }

  return (
    <Screen
      title={translate('invites.enter.title')}
      footer={
        <Button
          label={translate('invites.enter.action')}
          isLoading={resolveKind.isPending}
          onPress={() => submitText(text)}
        />
      }
    >
      <TextField
        label={translate('invites.enter.label')}
        placeholder={translate('invites.enter.placeholder')}
        hint={translate('invites.enter.hint')}
        error={error}
        icon="ticket-outline"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitText(text)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <Button label={translate('invites.enter.paste')} variant="text" onPress={handlePaste} />
        }
      />
      <SectionLabel title={translate('invites.scan.title')} />
      <InviteScanner onScan={openInvite} />
    </Screen>
  );
}
