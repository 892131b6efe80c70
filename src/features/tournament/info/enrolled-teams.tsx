import type { Enrolment } from '@/api';
import { Card, ListCard, ListRow, SectionLabel, Text } from '@/components/ui';
import { TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';

type EnrolledTeamsProps = {
  enrolments: Enrolment[];
  capacity: number;
  onSelectTeam: ((teamId: string) => void) | undefined;
};

export function EnrolledTeams({ enrolments, capacity, onSelectTeam }: EnrolledTeamsProps) {
  const confirmed = enrolments.filter(({ status }) => status === 'confirmed');
  return (
    <>
      <SectionLabel
        title={translate('tournament.teams.title')}
        detail={translate('tournament.teams.count', { confirmedCount: confirmed.length, capacity })}
      />
      {confirmed.length === 0 ? (
        <Card>
          <Text color="textSecondary">{translate('tournament.teams.empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {confirmed.map(({ id, team, isOrganizerAdded }) => (
            <ListRow
              key={id}
              aria-label={translate('tournament.teams.seeMatches', { team: team.name })}
              leading={<TeamCrest team={team} size={32} />}
              title={team.name}
              subtitle={
                isOrganizerAdded ? translate('tournament.teams.addedByOrganizer') : undefined
              }
              onPress={onSelectTeam && (() => onSelectTeam(team.id))}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
