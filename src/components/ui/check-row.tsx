import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

type CheckRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled' | 'testID'
> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Replaces the subtitle and the check mark. */
  error?: string;
  role?: 'checkbox' | 'radio';
};

export function CheckRow({
  isChecked,
  onChange,
  error,
  subtitle,
  role = 'checkbox',
  ...props
}: CheckRowProps) {
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      subtitle={error ?? subtitle}
      subtitleColor={error ? 'danger' : 'textSecondary'}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} hasError={Boolean(error)} />}
    />
  );
}

function CheckMark({ isChecked, hasError }: { isChecked: boolean; hasError: boolean }) {
  if (!isChecked) return <Icon name="ellipse-outline" size={28} color="borderStrong" />;
  if (hasError) return <Icon name="alert-circle" size={28} color="danger" />;
  return <Icon name="checkmark-circle" size={28} color="accent" />;
}
