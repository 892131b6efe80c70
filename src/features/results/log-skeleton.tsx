import { ListSkeleton, Skeleton } from '@/components/ui';
import { radii } from '@/theme';

export function LogSkeleton() {
  return (
    <>
      <Skeleton height={92} radius={radii.card} />
      <Skeleton height={48} radius={radii.control} />
      <ListSkeleton rowCount={6} />
    </>
  );
}
