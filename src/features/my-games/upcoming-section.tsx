import type { Match } from '@/api';
import { SectionLabel } from '@/components/ui';
import { getStageName } from '@/components/volleyball';
import { translate } from '@/i18n';

import { ExpandableList } from './expandable-list';
import { MatchRow } from './match-row';
import { NextMatchCard } from './next-match-card';

export function UpcomingSection({ matches }: { matches: Match[] }) {
  const [nextMatch, ...laterMatches] = matches;
  if (!nextMatch) return null;

  return (
    <>
      <SectionLabel title={translate('myGames.sections.nextMatch')} />
      <NextMatchCard match={nextMatch} />
      {laterMatches.length > 0 && (
        <SectionLabel title={translate('myGames.sections.laterMatches')} />
      )}
      <ExpandableList>
        {laterMatches.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            note={getStageName(match)}
            href={`/matches/${match.id}`}
          />
        ))}
      </ExpandableList>
    </>
  );
}
