import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

type EmptyStateProps = {
  title: string;
  message: string;
  /** Usually `<CourtIllustration />`. Use `icon` where artwork would take too much space. */
  artwork?: ReactNode;
  icon?: IconName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  title,
  message,
  artwork,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Column gap="screen" align="center" justify="center" style={styles.container}>
      {artwork}
      {icon && (
        <View style={styles.iconBadge}>
          <Icon name={icon} size={32} color="textSecondary" />
        </View>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {(action || secondaryAction) && (
        <Column gap="sm" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  iconBadge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 240, maxWidth: '100%' },
});
