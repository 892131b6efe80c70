import type { Enrolment, Tournament } from '@/api';
import { Column, QueryContent, type QueryState } from '@/components/ui';
import { isBeforeSchedule } from '@/components/volleyball';

import { useColumnCount } from '../content-layout';
import { GridRow } from '../grid-row';
import { EnrolledTeams } from './enrolled-teams';
import { OpenSpots } from './open-spots';
import { OwnTeam } from './own-team';
import { RulesSummary } from './rules-summary';
import { SetupSteps } from './setup-steps';
import { Venues } from './venues';

type InfoTabProps = {
  tournament: Tournament;
  enrolmentsQuery: QueryState<Enrolment[]>;
  ownEnrolments: Enrolment[];
  onSelectTeam: ((teamId: string) => void) | undefined;
};

export function InfoTab({
  tournament,
  enrolmentsQuery,
  ownEnrolments,
  onSelectTeam,
}: InfoTabProps) {
  const columnCount = useColumnCount();

  const nextSteps = (
    <>
      {isBeforeSchedule(tournament) && tournament.isOrganizer && (
        <SetupSteps tournament={tournament} enrolments={enrolmentsQuery.data ?? []} />
      )}
      {isBeforeSchedule(tournament) && !tournament.isOrganizer && (
        <OpenSpots tournament={tournament} />
      )}
      <OwnTeam tournament={tournament} ownEnrolments={ownEnrolments} />
    </>
  );
  const details = (
    <>
      <RulesSummary settings={tournament.settings} />
      <Venues tournament={tournament} />
    </>
  );
  const teams = (
    <QueryContent query={enrolmentsQuery} hasBanner={false}>
      {(enrolments) => (
        <EnrolledTeams
          enrolments={enrolments}
          capacity={tournament.settings.capacity}
          onSelectTeam={onSelectTeam}
        />
      )}
    </QueryContent>
  );

  if (columnCount === 1) {
    return (
      <>
        {nextSteps}
        {details}
        {teams}
      </>
    );
  }
  const firstColumn = (
    <Column>
      {nextSteps}
      {teams}
    </Column>
  );
  return <GridRow cells={[firstColumn, details]} />;
}
