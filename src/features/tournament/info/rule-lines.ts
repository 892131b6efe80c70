import type { MatchRules, TournamentInput } from '@/api';
import type { IconName } from '@/components/ui';
import { describeSets } from '@/components/volleyball';
import { formatDate, translate } from '@/i18n';

export type RuleLine = { icon: IconName; title: string; subtitle?: string };

export function listEntryRules(settings: TournamentInput): RuleLine[] {
  const { ageCategory, startDate, rosterMin, rosterMax, minWomenOnCourt } = settings;
  const date = formatDate(startDate, 'dayAndMonth');
  const lines: RuleLine[] = [
    {
      icon: 'people-outline',
      title:
        rosterMin === rosterMax
          ? translate('tournament.rules.rosterExact', { count: rosterMin })
          : translate('tournament.rules.rosterRange', { min: rosterMin, max: rosterMax }),
    },
    {
      icon: 'id-card-outline',
      title: translate(`tournament.rules.age.${ageCategory}`),
      subtitle:
        ageCategory === 'open' ? undefined : translate('tournament.rules.ageDate', { date }),
    },
  ];
  if (minWomenOnCourt > 0) {
    const title = translate('tournament.rules.womenQuota', { count: minWomenOnCourt });
    lines.push({ icon: 'female-outline', title });
  }
  if (settings.requiresApproval) {
    lines.push({ icon: 'checkmark-done-outline', title: translate('tournament.rules.approval') });
  }
  return lines;
}

export function listPlayRules(settings: TournamentInput): RuleLine[] {
  return [describeFormat(settings), ...listMatchRules(settings), describeRanking(settings)];
}

function hasBracket({ poolCount, advancePerPool }: TournamentInput): boolean {
  return poolCount * advancePerPool > 1;
}

function describeFormat(settings: TournamentInput): RuleLine {
  const { poolCount, advancePerPool } = settings;
  const advancingKey = poolCount === 1 ? 'advancingFromOnePool' : 'advancing';
  return {
    icon: 'git-network-outline',
    title: translate('tournament.rules.pools', { count: poolCount }),
    subtitle: hasBracket(settings)
      ? translate(`tournament.rules.${advancingKey}`, { count: advancePerPool })
      : translate('tournament.rules.poolWinnerIsChampion'),
  };
}

function listMatchRules(settings: TournamentInput): RuleLine[] {
  const pool = describeMatchRules(settings.rules);
  const bracket = describeMatchRules(settings.bracketRules ?? settings.rules);
  const isSame = pool.title === bracket.title && pool.subtitle === bracket.subtitle;
  if (isSame || !hasBracket(settings)) return [pool];
  return [
    { ...pool, title: translate('tournament.rules.poolSets', { sets: pool.title }) },
    {
      ...bracket,
      icon: 'trophy-outline',
      title: translate('tournament.rules.bracketSets', { sets: bracket.title }),
    },
  ];
}

function describeMatchRules(rules: MatchRules): RuleLine {
  const { bestOf, decidingSetPoints, timeoutsPerSet, timeoutSeconds } = rules;
  const sentences = [
    bestOf > 1 && translate('tournament.rules.decidingSet', { points: decidingSetPoints }),
    translate('tournament.rules.lead'),
    translate('tournament.rules.timeouts', { count: timeoutsPerSet, seconds: timeoutSeconds }),
  ];
  return {
    icon: 'stopwatch-outline',
    title: describeSets(rules),
    subtitle: sentences.filter(Boolean).join(' '),
  };
}

function describeRanking({ rankingRule, rules }: TournamentInput): RuleLine {
  const points = translate(`tournament.rules.${rules.bestOf > 1 ? 'splitPoints' : 'winPoints'}`);
  return {
    icon: 'podium-outline',
    title: translate(`tournament.rules.ranking.${rankingRule}`),
    subtitle: `${points} ${translate(`tournament.rules.tieBreaks.${rankingRule}`)}`,
  };
}
