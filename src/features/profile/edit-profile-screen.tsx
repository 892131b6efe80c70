import { useEffect, useEffectEvent } from 'react';

import {
  Button,
  FieldMessage,
  Screen,
  showToast,
  UnsavedChangesGuard,
  useGoBack,
} from '@/components/ui';
import { translate } from '@/i18n';
import { useAccount } from '@/session';

import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen() {
  const form = useProfileForm(useAccount()?.profile);
  const leaveScreen = useEffectEvent(useGoBack('/profile'));

  useEffect(() => {
    if (!form.isSaved) return;
    showToast(translate('profile.details.saved'));
    leaveScreen();
  }, [form.isSaved]);

  return (
    <Screen
      title={translate('profile.details.title')}
      fallbackHref="/profile"
      footer={
        <>
          <FieldMessage error={form.saveError} />
          <Button
            label={translate('common.save')}
            isLoading={form.isSaving}
            onPress={form.saveProfile}
          />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <UnsavedChangesGuard hasChanges={form.isDirty && !form.isSaved} />
    </Screen>
  );
}
