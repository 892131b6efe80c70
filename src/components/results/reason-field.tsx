import { Controller, type Control } from 'react-hook-form';

import { TextField } from '@/components/ui';
import { translate } from '@/i18n';
import { validateReason } from '@/queries/form-errors';

interface ReasonFieldProps {
  control: Control<{ reason: string }>;
  label: string;
  placeholder?: string;
  isOptional?: boolean;
}

export function ReasonField({ control, label, placeholder, isOptional }: ReasonFieldProps) {
  const validate = (reason: string) =>
    (isOptional && reason.trim() === '') || validateReason(reason);
  return (
    <Controller
      control={control}
      name="reason"
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          multiline
          label={label}
          placeholder={placeholder}
          value={field.value}
          onChangeText={field.onChange}
          hint={
            isOptional && !field.value
              ? undefined
              : translate('results.dispute.length', { count: [...field.value.trim()].length })
          }
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
