import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { getErrorMessage, type Enrolment, type Team, type Tournament } from '@/api';
import {
  Button,
  FieldMessage,
  Notice,
  Screen,
  showToast,
  Skeleton,
  UnsavedChangesGuard,
} from '@/components/ui';
import { translate } from '@/i18n';
import { useEligibilityQuery, useSaveEnrolmentMutation } from '@/queries/enrolments';
import { radii } from '@/theme';

import { describeNextStep } from './eligibility-labels';
import { EnrolmentNotice } from './enrolment-notice';
import { PlayerList } from './player-list';
import { TeamChecks } from './team-checks';
import { usePlayerSelection } from './use-player-selection';
import { WithdrawButton } from './withdraw-button';

type EnrolmentFormProps = {
  tournament: Tournament;
  team: Team;
  /** The team's enrolment, whose players the form then changes. */
  enrolment: Enrolment | undefined;
  onRefresh: () => unknown;
  /** Shown above the players. */
  children: ReactNode;
};

export function EnrolmentForm({
  tournament,
  team,
  enrolment,
  onRefresh,
  children,
}: EnrolmentFormProps) {
  const router = useRouter();
  const { settings } = tournament;
  const selection = usePlayerSelection(team, enrolment, settings.rosterMax);
  const input = { tournamentId: tournament.id, teamId: team.id, memberIds: selection.memberIds };
  const eligibilityQuery = useEligibilityQuery(input);
  const mutation = useSaveEnrolmentMutation(tournament.id, enrolment?.id);
  const eligibility = eligibilityQuery.data;
  const tournamentHref = `/tournaments/${tournament.id}` as const;
  const [isFinished, setIsFinished] = useState(false);

  // Navigating after the render lets the guard below switch off first.
  useEffect(() => {
    if (isFinished) router.dismissTo(tournamentHref);
  }, [isFinished, router, tournamentHref]);

  function getDisabledReason(): string | undefined {
    if (!enrolment && tournament.openSpots === 0) return translate('errors.codes.tournament_full');
    if (eligibility?.isEligible === false) return describeNextStep(eligibility, settings);
    if (enrolment && !selection.isChanged) return translate('enrolment.noChanges');
    if (!eligibility && eligibilityQuery.isError) return translate('enrolment.checkFailed');
    return undefined;
  }

  function submit() {
    mutation.mutate(input, {
      onSuccess({ status }) {
        const outcome = status === 'pending' ? 'pending' : 'confirmed';
        showToast(
          translate(`enrolment.saved.${enrolment ? 'players' : outcome}`, { name: team.name }),
        );
        setIsFinished(true);
      },
    });
  }

  const disabledReason = getDisabledReason();
  const isChecked = eligibility !== undefined && !eligibilityQuery.isPlaceholderData;
  return (
    <Screen
      title={translate(enrolment ? 'enrolment.enrolledTitle' : 'enrolment.title')}
      fallbackHref={tournamentHref}
      onRefresh={() => Promise.all([onRefresh(), eligibilityQuery.refetch()])}
      footer={
        <>
          {mutation.isError && !disabledReason && (
            <FieldMessage error={getErrorMessage(mutation.error)} />
          )}
          <Button
            label={translate(enrolment ? 'enrolment.savePlayers' : 'enrolment.submit')}
            disabled={!isChecked || disabledReason !== undefined}
            disabledReason={disabledReason}
            isLoading={mutation.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <EnrolmentNotice tournament={tournament} enrolment={enrolment} />
      <PlayerList team={team} settings={settings} selection={selection} eligibility={eligibility} />
      <CheckResult query={eligibilityQuery} tournament={tournament} />
      {enrolment && (
        <WithdrawButton
          tournament={tournament}
          enrolment={enrolment}
          onDone={() => setIsFinished(true)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={enrolment !== undefined && selection.isChanged && !isFinished}
      />
    </Screen>
  );
}

type CheckResultProps = { query: ReturnType<typeof useEligibilityQuery>; tournament: Tournament };

function CheckResult({ query, tournament }: CheckResultProps) {
  if (query.data) return <TeamChecks eligibility={query.data} settings={tournament.settings} />;
  if (!query.isError) return <Skeleton height={56} radius={radii.card} />;
  return (
    <Notice tone="warning" message={getErrorMessage(query.error)}>
      <Button
        size="small"
        variant="secondary"
        label={translate('common.retry')}
        onPress={query.refetch}
      />
    </Notice>
  );
}
