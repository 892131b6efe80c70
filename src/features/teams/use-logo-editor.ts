import { useState } from 'react';

import { getErrorMessage, getFieldErrors, hasErrorCode } from '@/api';
import { useDevice } from '@/device';
import { translate, translateFieldError } from '@/i18n';
import { useDeleteLogoMutation, useUploadLogoMutation } from '@/queries/teams';

const MAX_LOGO_BYTE_COUNT = 10 * 1024 * 1024;

function getLogoErrorMessage(error: unknown): string {
  const [fieldError] = getFieldErrors(error);
  if (fieldError) return translateFieldError(fieldError);
  if (hasErrorCode(error, 'body_too_large')) return translate('errors.fields.image_too_large');
  return getErrorMessage(error);
}

export function useLogoEditor(teamId: string) {
  const { pickImage } = useDevice();
  const uploadMutation = useUploadLogoMutation(teamId);
  const deleteMutation = useDeleteLogoMutation(teamId);
  const [errorMessage, setErrorMessage] = useState<string>();
  const onError = (error: unknown) => setErrorMessage(getLogoErrorMessage(error));

  function uploadLogo(image: Blob | null) {
    if (!image) return;
    // A server that refuses a body early may close the connection before its answer is read.
    if (image.size > MAX_LOGO_BYTE_COUNT)
      setErrorMessage(translate('errors.fields.image_too_large'));
    else uploadMutation.mutate(image, { onError });
  }

  return {
    errorMessage,
    isUploading: uploadMutation.isPending,
    isRemoving: deleteMutation.isPending,
    chooseLogo() {
      setErrorMessage(undefined);
      pickImage().then(uploadLogo, () => setErrorMessage(translate('teams.logo.pickerFailed')));
    },
    removeLogo() {
      setErrorMessage(undefined);
      deleteMutation.mutate(undefined, { onError });
    },
  };
}
