import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { translate } from '@/i18n';

interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Starts with one page and doubles on each tap, so that a large tournament mounts few rows. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={translate('dashboard.showMore', { count: Math.min(hiddenCount, visibleCount) })}
          variant="text"
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </>
  );
}
