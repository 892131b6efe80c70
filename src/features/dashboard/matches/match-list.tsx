import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, SegmentedControl } from '@/components/ui';
import { translate } from '@/i18n';

import { useDashboard } from '../dashboard-context';
import { RowList } from '../row-list';
import { MatchRow } from './match-row';

const FILTERS = ['scheduled', 'live', 'played'] as const;
type Filter = (typeof FILTERS)[number];

export function MatchList() {
  const { tournament, matchesByStatus, openDialog } = useDashboard();
  const [selectedFilter, setFilter] = useState<Filter | null>(null);
  const filter = selectedFilter ?? (tournament.status === 'running' ? 'scheduled' : 'played');
  const { scheduled, live, disputed, awaiting_confirmation: awaiting, final } = matchesByStatus;
  const played = [...final, ...awaiting, ...disputed].reverse();
  const matches = { scheduled, live, played }[filter];

  return (
    <Column aria-label={translate('dashboard.matches.label')} role="group">
      <Row>
        <SegmentedControl
          role="tab"
          label={translate('dashboard.matches.label')}
          options={FILTERS.map((value) => ({
            value,
            label: translate(`dashboard.matches.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          style={styles.filter}
        />
        <IconButton
          icon="search"
          label={translate('dashboard.matches.find')}
          onPress={() => openDialog({ type: 'findMatch' })}
        />
      </Row>
      <RowList
        key={filter}
        items={matches}
        renderRow={(match) => <MatchRow match={match} />}
        emptyMessage={translate(`dashboard.matches.empty.${filter}`)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ filter: { flex: 1 } });
