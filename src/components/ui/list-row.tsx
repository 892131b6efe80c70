import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'testID'
> & {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows by default. */
  trailing?: ReactNode;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  trailing,
  value,
  isDestructive,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const enabledTitleColor = isDestructive ? 'danger' : 'text';
  const hasChevron = onPress && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <Column fill gap="none">
        <Text
          variant="bodyStrong"
          color={touchableProps.disabled ? 'textDisabled' : enabledTitleColor}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View testID={touchableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '55%' },
});
