import { useState } from 'react';

import type { Enrolment, Tournament } from '@/api';
import { Avatar, Button, ListCard, ListRow, Notice, Sheet, Tag } from '@/components/ui';
import { isBeforeSchedule } from '@/components/volleyball';
import { translate } from '@/i18n';

import { describeFailures, getFailureReasons } from './eligibility-labels';
import { TeamChecks } from './team-checks';
import { WithdrawDialog } from './withdraw-dialog';

type EnrolmentSheetProps = { tournament: Tournament; enrolment: Enrolment; onClose: () => void };

/** One team's players and checks, as the organizer sees them. */
export function EnrolmentSheet({ tournament, enrolment, onClose }: EnrolmentSheetProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  const { settings } = tournament;
  const { players = [], eligibility } = enrolment;

  return (
    <Sheet
      title={enrolment.team.name}
      preserveTitleCase
      subtitle={translate(`labels.enrolmentStatus.${enrolment.status}`)}
      onClose={onClose}
    >
      {enrolment.isOrganizerAdded && (
        <Notice message={translate('enrolment.organizer.addedByYouNote')} />
      )}
      {players.length > 0 && (
        <ListCard>
          {players.map((player) => (
            <ListRow
              key={player.memberId}
              title={player.name}
              subtitle={describeFailures(getFailureReasons(eligibility, player.memberId), settings)}
              subtitleColor="danger"
              leading={<Avatar name={player.name} />}
              trailing={player.isGuest && <Tag label={translate('labels.guest')} />}
            />
          ))}
        </ListCard>
      )}
      {eligibility && <TeamChecks eligibility={eligibility} settings={settings} />}
      {isBeforeSchedule(tournament) && (
        <Button
          variant="dangerText"
          label={translate('enrolment.remove.action')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <WithdrawDialog
          enrolment={enrolment}
          action="remove"
          onDone={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
