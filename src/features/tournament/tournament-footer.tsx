import { useRouter } from 'expo-router';

import { getErrorMessage, type Enrolment, type Tournament } from '@/api';
import { Button, Row, showToast, type ButtonProps } from '@/components/ui';
import { isBeforeSchedule } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useOpenEnrolmentMutation } from '@/queries/tournaments';

type FooterAction = 'openEnrolment' | 'shareInvite' | 'generateSchedule' | 'dashboard' | 'enrol';

/** Returns the footer's actions, the main one last. */
export function getFooterActions(
  tournament: Tournament,
  ownEnrolments: Enrolment[],
): FooterAction[] {
  const { status, isOrganizer, openSpots } = tournament;
  if (status === 'cancelled') return [];
  if (isOrganizer) {
    if (status === 'draft') return ['openEnrolment'];
    if (status !== 'open') return ['dashboard'];
    return openSpots > 0 ? ['dashboard', 'shareInvite'] : ['generateSchedule'];
  }
  return isBeforeSchedule(tournament) && !hasCaptainedEnrolment(ownEnrolments) ? ['enrol'] : [];
}

function hasCaptainedEnrolment(enrolments: Enrolment[]): boolean {
  return enrolments.some(({ isCaptain, status }) => isCaptain && status !== 'withdrawn');
}

type TournamentFooterProps = { tournament: Tournament; actions: FooterAction[] };

export function TournamentFooter({ tournament, actions }: TournamentFooterProps) {
  const router = useRouter();
  const { id, status, openSpots } = tournament;
  const { mutate, isPending } = useOpenEnrolmentMutation(id);

  function openEnrolment() {
    mutate(undefined, {
      onSuccess: () =>
        showToast(
          translate(
            openSpots > 0
              ? 'tournament.actions.enrolmentOpened'
              : 'tournament.setup.enrolmentIsOpen',
          ),
        ),
      onError: (error) => showToast(getErrorMessage(error), 'danger'),
    });
  }

  const buttons: Record<FooterAction, Omit<ButtonProps, 'label'>> = {
    openEnrolment: { icon: 'megaphone-outline', isLoading: isPending, onPress: openEnrolment },
    shareInvite: { onPress: () => router.navigate(`/tournaments/${id}/share`) },
    generateSchedule: { onPress: () => router.navigate(`/tournaments/${id}/schedule`) },
    dashboard: {
      icon: actions.length === 1 ? 'grid-outline' : undefined,
      onPress: () => router.navigate(`/tournaments/${id}/dashboard`),
    },
    enrol: {
      disabled: status === 'draft' || openSpots === 0,
      disabledReason: translate(`tournament.actions.${status === 'draft' ? 'opensSoon' : 'full'}`),
      onPress: () => router.navigate(`/tournaments/${id}/enrol`),
    },
  };

  return (
    <Row gap="md">
      {actions.map((action, index) => {
        const isMain = index === actions.length - 1;
        return (
          <Button
            key={action}
            label={translate(`tournament.actions.${action}`)}
            variant={isMain ? 'primary' : 'secondary'}
            fill={isMain}
            {...buttons[action]}
          />
        );
      })}
    </Row>
  );
}
