import { useRouter, type Href } from 'expo-router';

import type { MatchDetail } from '@/api';
import { Button, type ButtonProps } from '@/components/ui';
import { canDispute, hasBothTeams } from '@/components/volleyball';
import { translate } from '@/i18n';

type MatchAction = Omit<ButtonProps, 'onPress'> & { href: Href };

/** Returns the one job that the user has in this match, if any. */
export function getMatchAction(detail: MatchDetail): MatchAction | undefined {
  const { match, isOrganizer, isScorer, isConfirmer } = detail;
  const { status } = match.snapshot;

  if (isScorer && (status === 'scheduled' || status === 'live')) {
    const name = status === 'live' ? 'continueScoring' : 'startScoring';
    return {
      label: translate(`liveMatch.actions.${name}`),
      href: `/matches/${match.id}/console`,
      disabled: !hasBothTeams(match),
      disabledReason: translate('liveMatch.actions.teamsUnknown'),
    };
  }
  if (isOrganizer && status === 'disputed') {
    return { label: translate('liveMatch.actions.review'), href: `/matches/${match.id}/review` };
  }
  if (isConfirmer && status === 'awaiting_confirmation') {
    return { label: translate('liveMatch.actions.confirm'), href: `/matches/${match.id}/confirm` };
  }
  if (canDispute(detail)) {
    return {
      label: translate('liveMatch.actions.dispute'),
      variant: 'secondary',
      href: `/matches/${match.id}/confirm`,
    };
  }
  return undefined;
}

export function MatchActionButton({ action: { href, ...buttonProps } }: { action: MatchAction }) {
  const router = useRouter();
  return <Button {...buttonProps} onPress={() => router.navigate(href)} />;
}
