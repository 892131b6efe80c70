import { useState, type ReactElement } from 'react';

import { Button, ListCard } from '@/components/ui';
import { translate } from '@/i18n';

const COLLAPSED_ROW_COUNT = 3;

/** A card of rows that shows the first few until it is expanded. Renders nothing without rows. */
export function ExpandableList({ children: rows }: { children: ReactElement[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const hiddenCount = isExpanded ? 0 : rows.length - COLLAPSED_ROW_COUNT;
  // A button that reveals a single row would take that row's space.
  if (hiddenCount <= 1) return <ListCard>{rows}</ListCard>;
  return (
    <ListCard>
      {rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        variant="text"
        label={translate('myGames.showMore', { count: hiddenCount })}
        onPress={() => setIsExpanded(true)}
      />
    </ListCard>
  );
}
