import { Column, Notice, Text } from '@/components/ui';

interface StepHeadingProps {
  title: string;
  intro: string;
  lockReason?: string;
}

export function StepHeading({ title, intro, lockReason }: StepHeadingProps) {
  return (
    <Column>
      <Column gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{intro}</Text>
      </Column>
      {lockReason && <Notice icon="lock-closed-outline" message={lockReason} />}
    </Column>
  );
}
