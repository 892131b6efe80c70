import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui';

import { useColumnCount } from './content-layout';

/** One row of equal columns. Missing cells keep their width. */
export function GridRow({ cells }: { cells: ReactNode[] }) {
  const columnCount = useColumnCount();
  return (
    <Row gap="md" align="flex-start">
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} fill>
          {cells[index]}
        </Column>
      ))}
    </Row>
  );
}
