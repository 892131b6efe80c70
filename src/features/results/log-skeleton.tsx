import { ListSkeleton, Skeleton } from '@/components/ui';
import { MatchCardSkeleton } from '@/components/volleyball';
import { radii } from '@/theme';

export function LogSkeleton() {
  return (
    <>
      <MatchCardSkeleton />
      <Skeleton height={48} radius={radii.control} />
      <ListSkeleton rowCount={6} />
    </>
  );
}
