import { useState } from 'react';
import { View } from 'react-native';

import type { Enrolment, Tournament } from '@/api';
import { Icon, ListCard, ListRow, Notice, SectionLabel } from '@/components/ui';
import { isBeforeSchedule, TeamCrest } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';

import { ApprovalButtons } from './approval-buttons';
import { EnrolmentSheet } from './enrolment-sheet';

type EnrolmentSectionsProps = { tournament: Tournament; enrolments: Enrolment[] };

export function EnrolmentSections({ tournament, enrolments }: EnrolmentSectionsProps) {
  const [openEnrolmentId, setOpenEnrolmentId] = useState<string>();
  const openEnrolment = enrolments.find(({ id }) => id === openEnrolmentId);
  const pending = enrolments.filter(({ status }) => status === 'pending');
  const confirmed = enrolments.filter(({ status }) => status === 'confirmed');
  const { capacity } = tournament.settings;

  return (
    <>
      {tournament.status === 'running' && (
        <Notice message={translate('enrolment.organizer.runningNote')} />
      )}
      {pending.length > 0 && (
        <>
          <SectionLabel
            title={translate('enrolment.organizer.pending')}
            detail={translate('labels.teamCount', { count: pending.length })}
          />
          <ListCard>
            {pending.map((enrolment) => (
              <View key={enrolment.id}>
                <EnrolmentRow
                  enrolment={enrolment}
                  onPress={() => setOpenEnrolmentId(enrolment.id)}
                />
                {isBeforeSchedule(tournament) && (
                  <ApprovalButtons enrolment={enrolment} isFull={confirmed.length >= capacity} />
                )}
              </View>
            ))}
          </ListCard>
        </>
      )}
      {confirmed.length > 0 && (
        <>
          <SectionLabel
            title={translate('enrolment.organizer.confirmed')}
            detail={translate('enrolment.organizer.confirmedCount', {
              count: confirmed.length,
              capacity,
            })}
          />
          <ListCard>
            {confirmed.map((enrolment) => (
              <EnrolmentRow
                key={enrolment.id}
                enrolment={enrolment}
                onPress={() => setOpenEnrolmentId(enrolment.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      {openEnrolment && (
        <EnrolmentSheet
          tournament={tournament}
          enrolment={openEnrolment}
          onClose={() => setOpenEnrolmentId(undefined)}
        />
      )}
    </>
  );
}

function describeLineUp({ isOrganizerAdded, players = [] }: Enrolment): string {
  if (isOrganizerAdded) return translate('enrolment.organizer.addedByYou');
  const guestCount = players.filter(({ isGuest }) => isGuest).length;
  return joinDetails(
    translate('labels.playerCount', { count: players.length }),
    guestCount > 0 && translate('enrolment.organizer.guestCount', { count: guestCount }),
  );
}

function EnrolmentRow({ enrolment, onPress }: { enrolment: Enrolment; onPress: () => void }) {
  const isFlagged = enrolment.eligibility?.isEligible === false;
  return (
    <ListRow
      title={enrolment.team.name}
      subtitle={isFlagged ? translate('enrolment.organizer.flagged') : describeLineUp(enrolment)}
      subtitleColor={isFlagged ? 'warning' : 'textSecondary'}
      leading={<TeamCrest team={enrolment.team} size={40} />}
      trailing={isFlagged ? <Icon name="warning" color="warning" /> : undefined}
      onPress={onPress}
    />
  );
}
