import { Redirect, router } from 'expo-router';

import { hasErrorCode, type Tournament } from '@/api';
import { EmptyState, QueryPlaceholder, Screen, type ButtonProps } from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useOpenedInviteQuery } from '@/queries/invites';

import { DeadLinkScreen } from './dead-link-screen';
import { InviteSkeleton } from './invite-skeleton';
import { useInviteCodeParam } from './use-invite-code-param';

export function TournamentInviteScreen() {
  const code = useInviteCodeParam();
  return code ? <OpenedInvite code={code} /> : <DeadLinkScreen />;
}

function OpenedInvite({ code }: { code: string }) {
  const query = useOpenedInviteQuery(code);
  if (hasErrorCode(query.error, 'invite_not_found')) return <DeadLinkScreen />;

  return (
    <Screen title={translate('invites.title')}>
      {query.data ? (
        <InviteOutcome tournament={query.data} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<InviteSkeleton />} />
      )}
    </Screen>
  );
}

/** Goes straight to the tournament, unless the invitee should first learn that they cannot enrol. */
function InviteOutcome({ tournament }: { tournament: Tournament }) {
  const { id, status, openSpots, isOrganizer, settings, facilities } = tournament;
  const isCancelled = status === 'cancelled';
  const isFull = status === 'open' && openSpots === 0;
  if (isOrganizer || !(isCancelled || isFull)) return <Redirect href={`/tournaments/${id}`} />;

  const reason = isCancelled ? 'cancelled' : 'full';
  const seeTournament: ButtonProps = {
    label: translate('invites.seeTournament'),
    onPress: () => router.replace(`/tournaments/${id}`),
  };
  const discover: ButtonProps = {
    label: translate('invites.discover'),
    onPress: () => router.dismissTo('/'),
  };
  return (
    <EmptyState
      artwork={<CourtIllustration surface={facilities[0]?.surface} />}
      title={translate(`invites.${reason}.title`)}
      message={translate(`invites.${reason}.message`, { name: settings.name })}
      action={isCancelled ? discover : seeTournament}
      secondaryAction={isCancelled ? seeTournament : discover}
    />
  );
}
