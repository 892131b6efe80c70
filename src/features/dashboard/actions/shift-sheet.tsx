import moment from 'moment';
import { useState } from 'react';

import {
  Chip,
  DetailLine,
  ListCard,
  NumberStepper,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import { SubmitFooter } from '@/components/volleyball';
import { isInRange } from '@/components/volleyball/pool-format';
import { formatDuration, formatVenueStart, getVenueDate, translate } from '@/i18n';
import { useShiftScheduleMutation } from '@/queries/dashboard';

import { computeDelayMs } from '../courts/court-state';
import { useDashboard } from '../dashboard-context';
import { useFinishAction } from './use-finish-action';

const DIRECTIONS = ['later', 'earlier'] as const;
const MINUTES_RANGE = { min: 1, max: 720 };
const MINUTES_STEP = 5;
const PRESET_MINUTES = [10, 15, 30, 60];

const formatMinutes = (minutes: number) =>
  formatDuration(moment.duration(minutes, 'minutes').asMilliseconds());

/** Returns the shift that clears `delayMs`, rounded up to a step. */
function suggestMinutes(delayMs: number): number {
  const minutes = Math.ceil(moment.duration(delayMs).asMinutes() / MINUTES_STEP) * MINUTES_STEP;
  return isInRange(minutes, MINUTES_RANGE) ? minutes : 15;
}

export function ShiftSheet() {
  const { tournament, matchesByStatus, closeDialog } = useDashboard();
  const finishAction = useFinishAction();
  const shift = useShiftScheduleMutation(tournament.id);
  const [nextMatch] = matchesByStatus.scheduled;
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('later');
  const [minutes, setMinutes] = useState<number | null>(() =>
    suggestMinutes(nextMatch ? computeDelayMs(nextMatch, Date.now()) : 0),
  );
  const [includesLaterDays, setIncludesLaterDays] = useState(false);
  const nextDate = nextMatch && getVenueDate(nextMatch.scheduledAt);
  const sameDayCount = matchesByStatus.scheduled.filter(
    ({ scheduledAt }) => getVenueDate(scheduledAt) === nextDate,
  ).length;
  const hasLaterDays = sameDayCount < matchesByStatus.scheduled.length;
  const date = hasLaterDays && !includesLaterDays ? nextDate : undefined;
  const isValid = isInRange(minutes, MINUTES_RANGE);
  const offsetMinutes = (minutes ?? 0) * (direction === 'later' ? 1 : -1);

  function describeEffect(scheduledAt: string) {
    const shiftedAt = moment.parseZone(scheduledAt).add(offsetMinutes, 'minutes').format();
    return translate('dashboard.shift.effect', {
      from: formatVenueStart(scheduledAt),
      to: formatVenueStart(shiftedAt),
    });
  }

  function submit() {
    const duration = formatMinutes(Math.abs(offsetMinutes));
    shift.mutate(
      { minutes: offsetMinutes, date },
      {
        onSuccess: () => finishAction(translate(`dashboard.shift.done.${direction}`, { duration })),
      },
    );
  }

  return (
    <Sheet
      title={translate('dashboard.menu.shift')}
      subtitle={translate('dashboard.shift.subtitle', {
        count: date ? sameDayCount : matchesByStatus.scheduled.length,
      })}
      onClose={closeDialog}
      footer={
        <SubmitFooter
          label={translate('dashboard.shift.submit')}
          error={shift.error}
          disabled={!isValid}
          isLoading={shift.isPending}
          onPress={submit}
        />
      }
    >
      <SegmentedControl
        label={translate('dashboard.shift.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: translate(`dashboard.shift.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <ListCard>
        <NumberStepper
          {...MINUTES_RANGE}
          step={MINUTES_STEP}
          label={translate('dashboard.shift.minutes')}
          hint={nextMatch && describeEffect(nextMatch.scheduledAt)}
          value={minutes}
          error={isValid ? undefined : translate('dashboard.shift.range', MINUTES_RANGE)}
          onChange={setMinutes}
        />
        {hasLaterDays && (
          <SwitchRow
            title={translate('dashboard.shift.includesLaterDays')}
            value={includesLaterDays}
            onChange={setIncludesLaterDays}
          />
        )}
      </ListCard>
      <Row wrap>
        {PRESET_MINUTES.map((preset) => (
          <Chip
            key={preset}
            label={formatMinutes(preset)}
            isSelected={preset === minutes}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </Row>
      <DetailLine
        icon="information-circle-outline"
        text={translate('dashboard.shift.singleMatchHint')}
      />
    </Sheet>
  );
}
