import type { Tournament } from '@/api';
import { translate } from '@/i18n';

import type { FieldName, WizardErrors } from '../validation';
import type { WizardValues } from '../values';

export interface StepProps {
  values: WizardValues;
  errors: WizardErrors;
  /** The tournament being edited; undefined for a new one. */
  saved?: Tournament;
  onChange: (changes: Partial<WizardValues>) => void;
}

const ELIGIBILITY_FIELDS: readonly FieldName[] = [
  'discipline',
  'ageCategory',
  'rosterMin',
  'rosterMax',
  'minWomenOnCourt',
];

/** Returns why `field` can no longer change, or undefined when it can. */
export function getLockReason(saved: Tournament | undefined, field: FieldName): string | undefined {
  if (!saved?.lockedFields.includes(field)) return undefined;
  return translate(
    `wizard.locked.${ELIGIBILITY_FIELDS.includes(field) ? 'enrolment' : 'schedule'}`,
  );
}
