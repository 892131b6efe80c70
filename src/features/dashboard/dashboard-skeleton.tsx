import { Grid, ListSkeleton, Skeleton } from '@/components/ui';
import { MatchCardSkeleton } from '@/components/volleyball';
import { radii, useCardColumnCount } from '@/theme';

const ROW_COUNT = 2;

export function DashboardSkeleton() {
  const columnCount = useCardColumnCount();
  return (
    <>
      {columnCount === 1 && <Skeleton height={48} radius={radii.control} />}
      <Grid columnCount={columnCount}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
          <MatchCardSkeleton key={index} />
        ))}
      </Grid>
      <ListSkeleton />
    </>
  );
}
