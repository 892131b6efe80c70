import { useRouter } from 'expo-router';

import type { Enrolment, Tournament } from '@/api';
import { Button, ListCard, ListRow, Notice, SectionLabel } from '@/components/ui';
import { TeamCrest } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';

const STATUS_COLORS = {
  confirmed: 'success',
  pending: 'warning',
  withdrawn: 'textSecondary',
} as const;

type OwnTeamProps = { tournament: Tournament; ownEnrolments: Enrolment[] };

function canManageEnrolment({ status }: Tournament, enrolment: Enrolment): boolean {
  const isActive = status === 'open' || status === 'running';
  return isActive && enrolment.isCaptain && enrolment.status !== 'withdrawn';
}

export function OwnTeam({ tournament, ownEnrolments }: OwnTeamProps) {
  const router = useRouter();
  if (ownEnrolments.length === 0) return null;

  return (
    <>
      <SectionLabel title={translate('tournament.ownTeam.title')} />
      <ListCard>
        {ownEnrolments.map(({ id, team, status, players }) => (
          <ListRow
            key={id}
            leading={<TeamCrest team={team} size={40} />}
            title={team.name}
            subtitle={joinDetails(
              translate(`labels.enrolmentStatus.${status}`),
              players && translate('labels.playerCount', { count: players.length }),
            )}
            subtitleColor={STATUS_COLORS[status]}
          />
        ))}
        {ownEnrolments.some((enrolment) => canManageEnrolment(tournament, enrolment)) && (
          <ListRow
            icon="create-outline"
            title={translate(
              `tournament.ownTeam.${tournament.status === 'open' ? 'manage' : 'changePlayers'}`,
            )}
            onPress={() => router.navigate(`/tournaments/${tournament.id}/enrol`)}
          />
        )}
      </ListCard>
    </>
  );
}

/** Tells a captain that a later change has made their enrolment ineligible. */
export function IneligibleNotice({ tournament, ownEnrolments }: OwnTeamProps) {
  const router = useRouter();
  const enrolment = ownEnrolments.find(
    (candidate) =>
      canManageEnrolment(tournament, candidate) && candidate.eligibility?.isEligible === false,
  );
  if (!enrolment) return null;

  return (
    <Notice
      tone="warning"
      title={translate('tournament.ownTeam.ineligibleTitle', { team: enrolment.team.name })}
      message={translate('tournament.ownTeam.ineligibleMessage')}
    >
      <Button
        variant="secondary"
        size="small"
        label={translate('tournament.ownTeam.reviewPlayers')}
        onPress={() => router.navigate(`/tournaments/${tournament.id}/enrol`)}
      />
    </Notice>
  );
}
