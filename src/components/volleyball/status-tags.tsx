import type { MatchSnapshot, MatchStatus, TournamentStatus } from '@/api';
import { Tag } from '@/components/ui';
import { translate } from '@/i18n';
import type { Tone } from '@/theme';

import { getStatusName } from './match-labels';

const MATCH_TONES: Record<MatchStatus, Tone> = {
  scheduled: 'neutral',
  live: 'danger',
  awaiting_confirmation: 'accent',
  disputed: 'danger',
  final: 'neutral',
};

export function MatchStatusTag({ snapshot }: { snapshot: MatchSnapshot }) {
  return (
    <Tag
      label={getStatusName(snapshot)}
      tone={MATCH_TONES[snapshot.status]}
      isLive={snapshot.status === 'live'}
    />
  );
}

const TOURNAMENT_TONES: Record<TournamentStatus, Tone> = {
  draft: 'warning',
  open: 'success',
  running: 'danger',
  finished: 'neutral',
  cancelled: 'danger',
};

export function TournamentStatusTag({ status }: { status: TournamentStatus }) {
  return (
    <Tag
      label={translate(`labels.tournamentStatus.${status}`)}
      tone={TOURNAMENT_TONES[status]}
      isLive={status === 'running'}
    />
  );
}
