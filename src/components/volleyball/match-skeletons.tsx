import { Card, Column, Row, Skeleton } from '@/components/ui';
import { SIDES } from '@/scoring/rules/sets';
import { radii, sizes } from '@/theme';

function CardHeaderSkeleton() {
  return (
    <Row justify="space-between">
      <Skeleton width="40%" height={12} />
      <Skeleton width={56} height={22} />
    </Row>
  );
}

/** The placeholder of a card with a row for each team. */
export function MatchCardSkeleton() {
  return (
    <Card>
      <CardHeaderSkeleton />
      {SIDES.map((side) => (
        <Row key={side}>
          <Skeleton width={26} height={26} />
          <Column fill>
            <Skeleton width={side === 'home' ? '60%' : '45%'} height={14} />
          </Column>
          <Skeleton width={38} height={26} />
        </Row>
      ))}
    </Card>
  );
}

/** The placeholder of a card with a column for each team. */
export function ScoreboardSkeleton() {
  return (
    <Card>
      <CardHeaderSkeleton />
      <Row>
        {SIDES.map((side) => (
          <Column key={side} fill align="center">
            <Skeleton width={48} height={48} radius={radii.control} />
            <Skeleton width="65%" height={14} />
            <Skeleton width={88} height={96} radius={radii.control} />
          </Column>
        ))}
      </Row>
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
    </Card>
  );
}
