import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { Appear } from './appear';
import { Button } from './button';
import { FieldMessage } from './field';
import { Overlay } from './overlay';
import { Column } from './stack';
import { Text } from './text';

type ConfirmDialogProps = {
  isVisible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  /** Does not close the dialog, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isVisible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  if (!isVisible) return null;
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <Appear onAccessibilityEscape={onCancel} style={styles.panel}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" preserveCase>
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <FieldMessage error={error} />
        </ScrollView>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Column>
      </Appear>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.screen,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm },
});
