import type { TournamentInput } from '@/api';
import { ListCard, ListRow, SectionLabel } from '@/components/ui';
import { translate } from '@/i18n';

import { listEntryRules, listPlayRules, type RuleLine } from './rule-lines';

export function RulesSummary({ settings }: { settings: TournamentInput }) {
  return (
    <>
      <RuleList title={translate('tournament.rules.entryTitle')} lines={listEntryRules(settings)} />
      <RuleList title={translate('tournament.rules.playTitle')} lines={listPlayRules(settings)} />
    </>
  );
}

function RuleList({ title, lines }: { title: string; lines: RuleLine[] }) {
  return (
    <>
      <SectionLabel title={title} />
      <ListCard>
        {lines.map((line) => (
          <ListRow key={line.title} {...line} />
        ))}
      </ListCard>
    </>
  );
}
