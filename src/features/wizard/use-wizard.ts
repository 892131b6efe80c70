import { useState } from 'react';

import { getFieldErrors, type Tournament, type TournamentInput } from '@/api';
import { translateFieldError } from '@/i18n';

import type { WizardProgress } from './draft-store';
import { findInvalidStepIndex, findStepError, getStepIndex } from './steps';
import { findErrors, findMissingValues, type WizardErrors } from './validation';
import { toTournamentInput, type WizardValues } from './values';

export interface WizardOptions {
  progress: WizardProgress;
  /** The tournament being edited; undefined for a new one. */
  saved?: Tournament;
  onProgress: (changes: Partial<WizardProgress>) => void;
  onSubmit: (input: TournamentInput) => Promise<unknown>;
}

function toWizardErrors(error: unknown): WizardErrors {
  const fieldErrors = getFieldErrors(error);
  return Object.fromEntries(
    fieldErrors.map((fieldError) => [
      // An error on one entry of the list, such as `courtIds.2`, shows on the list.
      fieldError.name.replace(/\.\d+$/, ''),
      translateFieldError(fieldError),
    ]),
  );
}

/** Validates the steps, submits the values, and returns to the step that a 422 names. */
export function useWizard({ progress, saved, onProgress, onSubmit }: WizardOptions) {
  const { values, stepIndex } = progress;
  const [serverErrors, setServerErrors] = useState<WizardErrors>({});
  const [submitError, setSubmitError] = useState<unknown>(null);
  const localErrors = findErrors(values, saved);
  const missingValues = findMissingValues(values);
  const errors = { ...localErrors, ...serverErrors };

  function goToStep(index: number) {
    setSubmitError(null);
    onProgress({ stepIndex: index });
  }

  function changeValues(changes: Partial<WizardValues>) {
    const otherStepErrors = Object.entries(serverErrors).filter(
      ([fieldPath]) => getStepIndex(fieldPath) !== stepIndex,
    );
    setServerErrors(Object.fromEntries(otherStepErrors));
    onProgress({ values: { ...values, ...changes } });
  }

  function handleSubmitError(error: unknown) {
    const fieldErrors = toWizardErrors(error);
    const invalidStepIndex = findInvalidStepIndex(fieldErrors);
    setServerErrors(fieldErrors);
    if (invalidStepIndex === -1) setSubmitError(error);
    else goToStep(invalidStepIndex);
  }

  function submit() {
    const invalidStepIndex = findInvalidStepIndex(localErrors, missingValues);
    if (invalidStepIndex !== -1) return goToStep(invalidStepIndex);
    setSubmitError(null);
    onSubmit(toTournamentInput(values)).catch(handleSubmitError);
  }

  return {
    errors,
    /** A server error does not block the step: its cause can lie in another step. */
    hasStepError: findStepError(localErrors, stepIndex) !== undefined,
    missingValue: findStepError(missingValues, stepIndex),
    submitError,
    goToStep,
    changeValues,
    submit,
  };
}
