import { useForm } from 'react-hook-form';

import type { Gender, Profile } from '@/api';
import { useUpdateProfileMutation } from '@/queries/account';
import { applyFormError } from '@/queries/form-errors';

export interface ProfileFormValues {
  displayName: string;
  birthDate: string | null;
  gender: Gender | null;
}

const EMPTY_VALUES: ProfileFormValues = { displayName: '', birthDate: null, gender: null };

export function useProfileForm(profile?: Profile) {
  const { control, handleSubmit, setError, formState } = useForm<ProfileFormValues>({
    defaultValues: profile ?? EMPTY_VALUES,
  });
  const updateProfile = useUpdateProfileMutation();

  function showSaveError(error: unknown) {
    applyFormError(error, setError, ['displayName', 'birthDate', 'gender']);
  }

  const saveProfile = handleSubmit(({ displayName, birthDate, gender }) => {
    if (!birthDate || !gender) return;
    updateProfile.mutate(
      { displayName: displayName.trim(), birthDate, gender },
      { onError: showSaveError },
    );
  });

  return {
    control,
    saveProfile,
    saveError: formState.errors.root?.message,
    isDirty: formState.isDirty,
    isSaving: updateProfile.isPending,
    isSaved: updateProfile.isSuccess,
  };
}
