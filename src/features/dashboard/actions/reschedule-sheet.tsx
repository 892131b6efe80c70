import { useState } from 'react';

import type { Match, MatchSlot } from '@/api';
import { DateField, Select, Sheet, TimeField } from '@/components/ui';
import { getMatchName, SubmitFooter } from '@/components/volleyball';
import { formatVenueStart, formatVenueTime, getVenueDate, translate } from '@/i18n';
import { useRescheduleMatchMutation } from '@/queries/dashboard';

import { useDashboard } from '../dashboard-context';
import { useFinishAction } from './use-finish-action';

export function RescheduleSheet({ match }: { match: Match }) {
  const { tournament, courts, closeDialog } = useDashboard();
  const finishAction = useFinishAction();
  const reschedule = useRescheduleMatchMutation(match);
  const [slot, setSlot] = useState<MatchSlot>({
    courtId: match.court.id,
    date: getVenueDate(match.scheduledAt),
    time: formatVenueTime(match.scheduledAt),
  });

  function changeSlot(changes: Partial<MatchSlot>) {
    reschedule.reset();
    setSlot({ ...slot, ...changes });
  }

  function handleMoved({ scheduledAt, court }: Match) {
    const time = formatVenueStart(scheduledAt);
    finishAction(translate('dashboard.reschedule.done', { time, court: court.label }));
  }

  return (
    <Sheet
      title={translate('dashboard.actions.reschedule')}
      subtitle={getMatchName(match)}
      onClose={closeDialog}
      footer={
        <SubmitFooter
          label={translate('dashboard.reschedule.submit')}
          error={reschedule.error}
          isLoading={reschedule.isPending}
          onPress={() => reschedule.mutate(slot, { onSuccess: handleMoved })}
        />
      }
    >
      <TimeField
        label={translate('dashboard.reschedule.time')}
        value={slot.time}
        onChange={(time) => changeSlot({ time })}
      />
      <Select
        label={translate('dashboard.reschedule.court')}
        options={courts.map(({ id, label }) => ({ value: id, label }))}
        value={slot.courtId}
        onChange={(courtId) => changeSlot({ courtId })}
      />
      <DateField
        label={translate('dashboard.reschedule.day')}
        value={slot.date}
        minDate={tournament.settings.startDate}
        onChange={(date) => changeSlot({ date })}
      />
    </Sheet>
  );
}
