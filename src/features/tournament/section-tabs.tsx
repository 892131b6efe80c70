import type { TournamentStatus } from '@/api';
import { SegmentedControl } from '@/components/ui';
import { translate } from '@/i18n';

const TABS = ['info', 'pools', 'bracket', 'matches'] as const;

export type SectionTab = (typeof TABS)[number];

export function getDefaultTab(status: TournamentStatus): SectionTab {
  if (status === 'running') return 'pools';
  return status === 'finished' ? 'bracket' : 'info';
}

type SectionTabsProps = { tab: SectionTab; onChange: (tab: SectionTab) => void };

export function SectionTabs({ tab, onChange }: SectionTabsProps) {
  return (
    <SegmentedControl
      role="tab"
      label={translate('tournament.tabs.label')}
      options={TABS.map((value) => ({ value, label: translate(`tournament.tabs.${value}`) }))}
      value={tab}
      onChange={onChange}
    />
  );
}
