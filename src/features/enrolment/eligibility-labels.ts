import type { Eligibility, PlayerFailureReason, TeamCheck, TournamentInput } from '@/api';
import { formatDate, joinDetails, translate } from '@/i18n';

export function getFailureReasons(
  eligibility: Eligibility | undefined,
  memberId: string,
): PlayerFailureReason[] {
  const failures = eligibility?.playerFailures ?? [];
  return failures.filter((failure) => failure.memberId === memberId).map(({ reason }) => reason);
}

/** "Too old for U18 on 12 June": it names the rule and never the age. */
export function describeFailures(
  reasons: PlayerFailureReason[],
  settings: TournamentInput,
): string | undefined {
  if (reasons.length === 0) return undefined;
  const params = {
    category: translate(`labels.ageCategory.${settings.ageCategory}`),
    date: formatDate(settings.startDate, 'dayAndMonth'),
  };
  return joinDetails(...reasons.map((reason) => translate(`enrolment.failures.${reason}`, params)));
}

function describeAgeCheck(
  check: TeamCheck,
  eligibility: Eligibility,
  settings: TournamentInput,
): string {
  if (check.isMet) return translate(`labels.ageCategory.${settings.ageCategory}`);
  const countFailures = (reason: PlayerFailureReason) =>
    eligibility.playerFailures.filter((failure) => failure.reason === reason).length;
  const reason = (['too_old', 'too_young'] as const).find(countFailures) ?? 'birth_date_missing';
  return translate(`enrolment.checks.${reason}`, { count: countFailures(reason) });
}

function describeRosterSize({ rosterMin, rosterMax }: TournamentInput): string {
  return rosterMin === rosterMax
    ? translate('labels.playerCount', { count: rosterMin })
    : translate('enrolment.checks.rosterRange', { min: rosterMin, max: rosterMax });
}

type CheckLabel = { title: string; detail?: string };

/** Returns null for a passed check that a user does not need to see. */
export function describeCheck(
  check: TeamCheck,
  eligibility: Eligibility,
  settings: TournamentInput,
): CheckLabel | null {
  const { isMet, count } = check;
  switch (check.rule) {
    case 'roster_size':
      return {
        title: translate('enrolment.checks.rosterSize'),
        detail: describeRosterSize(settings),
      };
    case 'age':
      return {
        title: translate('enrolment.checks.age'),
        detail: describeAgeCheck(check, eligibility, settings),
      };
    case 'women_quota':
      return {
        title: translate(isMet ? 'enrolment.checks.quota' : 'enrolment.checks.quotaNotMet'),
        detail: isMet
          ? translate('labels.womenQuota', { count: settings.minWomenOnCourt })
          : translate('enrolment.checks.quotaProgress', { count, min: settings.minWomenOnCourt }),
      };
    case 'one_team_per_player':
      return isMet
        ? null
        : {
            title: translate('enrolment.checks.inOtherTeam'),
            detail: translate('labels.playerCount', { count }),
          };
    case 'one_team_per_captain':
      return isMet ? null : { title: translate('enrolment.checks.captainOfOtherTeam') };
    case 'discipline':
      return isMet ? null : { title: translate('enrolment.checks.discipline') };
  }
}

/** Names the first thing to fix, since a long roster pushes the checks off the screen. */
export function describeNextStep(eligibility: Eligibility, settings: TournamentInput): string {
  const failedPlayerCount = new Set(eligibility.playerFailures.map(({ memberId }) => memberId))
    .size;
  if (failedPlayerCount > 0)
    return translate('enrolment.nextStep.fixPlayers', { count: failedPlayerCount });
  const check = eligibility.teamChecks.find(({ isMet }) => !isMet);
  if (check?.rule === 'women_quota') {
    return translate('enrolment.nextStep.selectWomen', {
      count: settings.minWomenOnCourt - check.count,
    });
  }
  if (check?.rule !== 'roster_size') return translate('enrolment.nextStep.fixChecks');
  return check.count < settings.rosterMin
    ? translate('enrolment.nextStep.selectMore', { count: settings.rosterMin - check.count })
    : translate('enrolment.nextStep.selectFewer', { count: check.count - settings.rosterMax });
}
