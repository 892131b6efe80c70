import type { ComponentType } from 'react';

import type { FieldName, WizardErrors } from '../validation';
import { BasicsStep } from './basics-step';
import { CourtsStep } from './courts-step';
import { FormatStep } from './format-step';
import { RulesStep } from './rules-step';
import type { StepProps } from './step-props';
import { TeamsStep } from './teams-step';

interface Step {
  Component: ComponentType<StepProps>;
  fields: readonly FieldName[];
}

export const STEPS: readonly Step[] = [
  {
    Component: BasicsStep,
    fields: ['name', 'discipline', 'startDate', 'endDate', 'visibility', 'timeZone'],
  },
  { Component: RulesStep, fields: ['rules', 'bracketRules'] },
  {
    Component: TeamsStep,
    fields: ['ageCategory', 'rosterMin', 'rosterMax', 'minWomenOnCourt', 'requiresApproval'],
  },
  { Component: CourtsStep, fields: ['courtIds'] },
  { Component: FormatStep, fields: ['capacity', 'poolCount', 'advancePerPool', 'rankingRule'] },
];

/** Returns the index of the step that holds `fieldPath`, such as `rules.setPoints`, or -1. */
export function getStepIndex(fieldPath: string): number {
  const [rootName] = fieldPath.split('.');
  return STEPS.findIndex(({ fields }) => fields.some((field) => field === rootName));
}

export function findStepError(errors: WizardErrors, stepIndex: number): string | undefined {
  return Object.entries(errors).find(
    ([fieldPath, message]) => message && getStepIndex(fieldPath) === stepIndex,
  )?.[1];
}

/** Returns the index of the first step with an error in any of `errorSets`, or -1. */
export function findInvalidStepIndex(...errorSets: WizardErrors[]): number {
  return STEPS.findIndex((_, index) => errorSets.some((errors) => findStepError(errors, index)));
}
