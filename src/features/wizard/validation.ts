import type { Tournament, TournamentInput } from '@/api';
import {
  findPoolFormatErrors,
  isInRange,
  type NumberRange,
} from '@/components/volleyball/pool-format';
import { getToday, parseCalendarDate, translate, type TranslationKey } from '@/i18n';
import { validateName } from '@/queries/form-errors';

import {
  DISCIPLINE_DEFAULTS,
  type RulesNumberField,
  type RulesValues,
  type WizardValues,
} from './values';

export type FieldName = keyof TournamentInput;
export type RulesName = 'rules' | 'bracketRules';

/** Messages keyed by the API's field path, such as `rules.setPoints`. */
export type WizardErrors = Record<string, string | undefined>;

export const MAX_COURT_COUNT = 32;
const MAX_DAY_COUNT = 31;
const RULES_FIELDS = [
  'setPoints',
  'decidingSetPoints',
  'timeoutsPerSet',
  'timeoutSeconds',
] as const;

export const ROSTER_RANGE = { min: 1, max: 30 };
export const CAPACITY_RANGE = { min: 2, max: 128 };
export const RULES_RANGES: Record<RulesNumberField, NumberRange> = {
  setPoints: { min: 5, max: 50 },
  decidingSetPoints: { min: 5, max: 50 },
  timeoutsPerSet: { min: 0, max: 5 },
  timeoutSeconds: { min: 10, max: 300 },
};

export function getRosterMaxRange({ rosterMin }: WizardValues): NumberRange {
  return isInRange(rosterMin, ROSTER_RANGE) ? { ...ROSTER_RANGE, min: rosterMin } : ROSTER_RANGE;
}

export function getWomenQuotaRange({ discipline, rosterMax }: WizardValues): NumberRange {
  const { playersOnCourt } = DISCIPLINE_DEFAULTS[discipline];
  return { min: 0, max: Math.min(playersOnCourt, rosterMax || playersOnCourt) };
}

/** Omits a field that has no effect, unless its value is invalid: the API validates it anyway. */
export function listVisibleRulesFields(rules: RulesValues): RulesNumberField[] {
  const isUnused = (field: RulesNumberField) =>
    (field === 'decidingSetPoints' && rules.bestOf === 1) ||
    (field === 'timeoutSeconds' && rules.timeoutsPerSet === 0);
  return RULES_FIELDS.filter(
    (field) => !isUnused(field) || !isInRange(rules[field], RULES_RANGES[field]),
  );
}

function findRangeError(value: number | null, range: NumberRange, key: TranslationKey) {
  return isInRange(value, range) ? undefined : translate(key, { ...range });
}

function findRulesErrors(name: RulesName, rules: RulesValues | null): WizardErrors {
  if (!rules) return {};
  return Object.fromEntries(
    RULES_FIELDS.map((field) => [
      `${name}.${field}`,
      findRangeError(rules[field], RULES_RANGES[field], `wizard.rules.errors.${field}`),
    ]),
  );
}

function findNameError(name: string): string | undefined {
  const result = name.trim() === '' || validateName(name);
  return result === true ? undefined : result;
}

function findDatesError({ dates }: WizardValues, saved?: Tournament): string | undefined {
  if (!dates) return undefined;
  const dayCount =
    parseCalendarDate(dates.endDate).diff(parseCalendarDate(dates.startDate), 'days') + 1;
  if (dayCount > MAX_DAY_COUNT) return translate('wizard.basics.tooLong', { limit: MAX_DAY_COUNT });
  const isInPast = dates.endDate < getToday() && dates.endDate !== saved?.settings.endDate;
  return isInPast ? translate('wizard.basics.inPast') : undefined;
}

function findFormatErrors(values: WizardValues, saved?: Tournament): WizardErrors {
  const { capacity } = values;
  const confirmedCount = saved?.confirmedCount ?? 0;
  if (!isInRange(capacity, CAPACITY_RANGE)) {
    return { capacity: translate('wizard.format.capacityRange', CAPACITY_RANGE) };
  }
  if (capacity < confirmedCount) {
    return { capacity: translate('wizard.format.belowConfirmed', { count: confirmedCount }) };
  }
  // A running tournament's pools were sized for its confirmed teams, not for `capacity`.
  return saved?.status === 'running' ? {} : findPoolFormatErrors(capacity, values);
}

/** Checks the values that are present. `saved` is the tournament being edited, if any. */
export function findErrors(values: WizardValues, saved?: Tournament): WizardErrors {
  const { rosterMin, rosterMax, minWomenOnCourt, courtIds } = values;
  return {
    name: findNameError(values.name),
    endDate: findDatesError(values, saved),
    ...findRulesErrors('rules', values.rules),
    ...findRulesErrors('bracketRules', values.bracketRules),
    rosterMin: findRangeError(rosterMin, ROSTER_RANGE, 'wizard.teams.playerRange'),
    rosterMax: findRangeError(rosterMax, getRosterMaxRange(values), 'wizard.teams.playerRange'),
    minWomenOnCourt: findRangeError(
      minWomenOnCourt,
      getWomenQuotaRange(values),
      'wizard.teams.womenRange',
    ),
    courtIds:
      courtIds.length > MAX_COURT_COUNT
        ? translate('wizard.courts.tooMany', { limit: MAX_COURT_COUNT })
        : undefined,
    ...findFormatErrors(values, saved),
  };
}

/** Prompts for the required fields that start empty. They block a step without marking a field. */
export function findMissingValues({ name, dates, courtIds }: WizardValues): WizardErrors {
  return {
    name: name.trim() === '' ? translate('wizard.missing.name') : undefined,
    startDate: dates ? undefined : translate('wizard.missing.dates'),
    courtIds: courtIds.length === 0 ? translate('wizard.missing.courts') : undefined,
  };
}
