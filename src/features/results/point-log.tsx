import { useMemo, useState } from 'react';

import type { Match, PointEvent } from '@/api';
import { EmptyState, ListCard, SegmentedControl } from '@/components/ui';
import { translate } from '@/i18n';
import { buildTimeline, type TimelineEntry } from '@/scoring/rules/timeline';

import { PointLogRow } from './point-log-row';

/** More tabs than this have no room for their undo counts, and show an undo mark instead. */
const MAX_DETAILED_TAB_COUNT = 3;

function groupBySet(timeline: TimelineEntry[]): TimelineEntry[][] {
  const sets: TimelineEntry[][] = [];
  for (const entry of timeline) (sets[entry.setIndex] ??= []).push(entry);
  return sets;
}

function buildSetOptions(sets: TimelineEntry[][]) {
  return sets.map((entries, setIndex) => {
    const set = translate('labels.setNumber', { number: setIndex + 1 });
    const count = entries.filter(({ event }) => event.type === 'undo').length;
    if (sets.length > MAX_DETAILED_TAB_COUNT) {
      const icon = count > 0 ? ('arrow-undo' as const) : undefined;
      return { value: setIndex, label: String(setIndex + 1), icon };
    }
    const label = count > 0 ? translate('results.log.setWithUndos', { set, count }) : set;
    return { value: setIndex, label };
  });
}

/** Every event of a log, undone ones included, one set at a time. It opens on the last set. */
export function PointLog({ match, events }: { match: Match; events: PointEvent[] }) {
  const sets = useMemo(() => groupBySet(buildTimeline(match.rules, events)), [match.rules, events]);
  const [chosenSetIndex, setChosenSetIndex] = useState(Infinity);
  const setIndex = Math.min(chosenSetIndex, sets.length - 1);
  const entries = sets[setIndex];

  if (!entries) {
    const reason = match.snapshot.status === 'final' ? 'typed' : 'empty';
    return (
      <EmptyState
        icon="list-outline"
        title={translate(`results.log.${reason}Title`)}
        message={translate(`results.log.${reason}Message`)}
      />
    );
  }
  return (
    <>
      {sets.length > 1 && (
        <SegmentedControl
          role="tab"
          label={translate('results.log.sets')}
          options={buildSetOptions(sets)}
          value={setIndex}
          onChange={setChosenSetIndex}
        />
      )}
      <ListCard>
        {entries.map((entry) => (
          <PointLogRow key={entry.event.seq} match={match} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
