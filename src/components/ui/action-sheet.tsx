import { ListCard } from './card';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** A second line; for a disabled action, the reason. */
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = Omit<SheetProps, 'children' | 'footer'> & {
  /** `false` entries are skipped, so that an action can be written `condition && {...}`. */
  actions: readonly (SheetAction | false)[];
};

/** Calls `onClose`, then the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              aria-label={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              isDestructive={action.isDestructive}
              disabled={action.disabled}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
