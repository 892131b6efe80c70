import { useMemo, useState } from 'react';

import type { Match } from '@/api';
import { Chip, EmptyState } from '@/components/ui';
import { getRoundName } from '@/components/volleyball';
import { translate } from '@/i18n';

import { HorizontalScroll } from '../horizontal-scroll';
import { BracketDiagram } from './bracket-diagram';
import { getOpeningRound, isBracketMatch } from './bracket-layout';

const MIN_ROUND_COUNT_FOR_PICKER = 3;

type BracketTabProps = { matches: Match[]; ownTeamIds: readonly string[] };

/** Choosing a round hides the earlier ones, which halves the diagram's height for each. */
export function BracketTab({ matches, ownTeamIds }: BracketTabProps) {
  const bracketMatches = useMemo(() => matches.filter(isBracketMatch), [matches]);
  const roundCount = bracketMatches[0]?.bracket.roundCount ?? 0;
  const [firstRound, setFirstRound] = useState(() => getOpeningRound(bracketMatches, roundCount));

  if (bracketMatches.length === 0) {
    return (
      <EmptyState
        icon="podium-outline"
        title={translate('tournament.bracket.noneTitle')}
        message={translate('tournament.bracket.noneMessage')}
      />
    );
  }

  const rounds = Array.from({ length: roundCount }, (_, index) => index + 1);
  return (
    <>
      {roundCount >= MIN_ROUND_COUNT_FOR_PICKER && (
        <HorizontalScroll>
          {rounds.map((round) => (
            <Chip
              key={round}
              label={getRoundName(round, roundCount)}
              isSelected={round === firstRound}
              onPress={() => setFirstRound(round)}
            />
          ))}
        </HorizontalScroll>
      )}
      <HorizontalScroll key={firstRound} showsHorizontalScrollIndicator>
        <BracketDiagram
          matches={bracketMatches}
          firstRound={firstRound}
          roundCount={roundCount}
          ownTeamIds={ownTeamIds}
        />
      </HorizontalScroll>
    </>
  );
}
