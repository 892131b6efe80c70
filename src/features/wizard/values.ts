import type { Discipline, Facility, MatchRules, Tournament, TournamentInput } from '@/api';
import type { DateRange } from '@/components/ui';
import { suggestPoolCount } from '@/components/volleyball/pool-format';

export type RulesNumberField = Exclude<keyof MatchRules, 'bestOf'>;
type NumberField =
  'rosterMin' | 'rosterMax' | 'minWomenOnCourt' | 'capacity' | 'poolCount' | 'advancePerPool';

/** A number is null while its input is empty. */
export type RulesValues = Pick<MatchRules, 'bestOf'> & Record<RulesNumberField, number | null>;

export type WizardValues = Omit<
  TournamentInput,
  NumberField | 'startDate' | 'endDate' | 'rules' | 'bracketRules'
> &
  Record<NumberField, number | null> & {
    dates: DateRange | null;
    rules: RulesValues;
    bracketRules: RulesValues | null;
    /** The facilities that `courtIds` are picked from. The first is the venue. */
    facilities: Facility[];
  };

const INDOOR_RULES: MatchRules = {
  bestOf: 3,
  setPoints: 25,
  decidingSetPoints: 15,
  timeoutsPerSet: 2,
  timeoutSeconds: 30,
};
const OUTDOOR_RULES: MatchRules = { ...INDOOR_RULES, setPoints: 21, timeoutsPerSet: 1 };

interface DisciplineDefaults {
  playersOnCourt: number;
  rules: MatchRules;
  rosterMin: number;
  rosterMax: number;
}

export const DISCIPLINE_DEFAULTS: Record<Discipline, DisciplineDefaults> = {
  indoor6: { playersOnCourt: 6, rules: INDOOR_RULES, rosterMin: 6, rosterMax: 14 },
  beach2: { playersOnCourt: 2, rules: OUTDOOR_RULES, rosterMin: 2, rosterMax: 3 },
  beach3: { playersOnCourt: 3, rules: OUTDOOR_RULES, rosterMin: 3, rosterMax: 5 },
  beach4: { playersOnCourt: 4, rules: OUTDOOR_RULES, rosterMin: 4, rosterMax: 6 },
  green: { playersOnCourt: 4, rules: OUTDOOR_RULES, rosterMin: 3, rosterMax: 6 },
};

export function createDefaultValues(timeZone: string): WizardValues {
  const { rules, rosterMin, rosterMax } = DISCIPLINE_DEFAULTS.beach2;
  return {
    name: '',
    discipline: 'beach2',
    visibility: 'public',
    dates: null,
    timeZone,
    rules,
    bracketRules: null,
    rankingRule: 'points_first',
    ageCategory: 'open',
    rosterMin,
    rosterMax,
    minWomenOnCourt: 0,
    requiresApproval: false,
    facilities: [],
    courtIds: [],
    capacity: 8,
    poolCount: 2,
    advancePerPool: 2,
  };
}

/** Moves each value that is still the old discipline's default to the default of `discipline`. */
export function changeDiscipline(values: WizardValues, discipline: Discipline): WizardValues {
  const oldDefaults = DISCIPLINE_DEFAULTS[values.discipline];
  const newDefaults = DISCIPLINE_DEFAULTS[discipline];
  const getRosterLimit = (field: 'rosterMin' | 'rosterMax') =>
    values[field] === oldDefaults[field] ? newDefaults[field] : values[field];
  const getRule = (field: RulesNumberField) =>
    values.rules[field] === oldDefaults.rules[field]
      ? newDefaults.rules[field]
      : values.rules[field];

  return {
    ...values,
    discipline,
    rules: {
      ...values.rules,
      setPoints: getRule('setPoints'),
      timeoutsPerSet: getRule('timeoutsPerSet'),
    },
    rosterMin: getRosterLimit('rosterMin'),
    rosterMax: getRosterLimit('rosterMax'),
  };
}

/** The pool count follows `capacity` for as long as it equals the suggested one. */
export function changeCapacity(values: WizardValues, capacity: number | null): WizardValues {
  const isSuggested = values.poolCount === suggestPoolCount(values.capacity ?? 0);
  const poolCount = isSuggested ? suggestPoolCount(capacity ?? 0) : values.poolCount;
  return { ...values, capacity, poolCount };
}

export function toWizardValues({ settings, facilities }: Tournament): WizardValues {
  const { startDate, endDate, bracketRules = null, ...otherSettings } = settings;
  return { ...otherSettings, dates: { startDate, endDate }, bracketRules, facilities };
}

function toMatchRules(rules: RulesValues): MatchRules {
  return {
    bestOf: rules.bestOf,
    setPoints: Number(rules.setPoints),
    decidingSetPoints: Number(rules.decidingSetPoints),
    timeoutsPerSet: Number(rules.timeoutsPerSet),
    timeoutSeconds: Number(rules.timeoutSeconds),
  };
}

/** `values` must have passed validation, which rules out every null but `bracketRules`. */
export function toTournamentInput(values: WizardValues): TournamentInput {
  const { dates, facilities, bracketRules, ...otherValues } = values;
  return {
    ...otherValues,
    name: values.name.trim(),
    startDate: dates?.startDate ?? '',
    endDate: dates?.endDate ?? '',
    rules: toMatchRules(values.rules),
    bracketRules: bracketRules ? toMatchRules(bracketRules) : undefined,
    rosterMin: Number(values.rosterMin),
    rosterMax: Number(values.rosterMax),
    minWomenOnCourt: Number(values.minWomenOnCourt),
    capacity: Number(values.capacity),
    poolCount: Number(values.poolCount),
    advancePerPool: Number(values.advancePerPool),
  };
}
