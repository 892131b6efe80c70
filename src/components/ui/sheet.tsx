import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/i18n';
import { colors, radii, sizes, spacing, useLayout } from '@/theme';

import { Appear } from './appear';
import { DiscardChangesDialog } from './discard-changes-dialog';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Column, Row } from './stack';
import { Text } from './text';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

export type SheetProps = {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean;
  title: string;
  preserveTitleCase?: boolean;
  subtitle?: string;
  /** Asks before closing, so that a stray tap on the scrim loses nothing that was typed. */
  hasChanges?: boolean;
  /** Keeps the sheet open, so that a failure of its request is seen. */
  isSaving?: boolean;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet on a phone and a centred panel on a tablet. Its content unmounts when hidden. */
export function Sheet({ isVisible = true, ...props }: SheetProps) {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  preserveTitleCase,
  subtitle,
  hasChanges,
  isSaving,
  onClose,
  footer,
  children,
}: SheetProps) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { isTablet, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isTablet || isKeyboardVisible ? 0 : insets.bottom;
  const barStyle = isShort && isKeyboardVisible && styles.hiddenBar;

  function requestClose() {
    if (isSaving) return;
    if (hasChanges) setIsConfirmingClose(true);
    else onClose();
  }

  return (
    <Overlay label={title} position={isTablet ? 'center' : 'bottom'} onClose={requestClose}>
      <Appear
        onAccessibilityEscape={requestClose}
        style={[styles.panel, isTablet && styles.floating, { paddingBottom: bottomInset }]}
      >
        <Row gap="md" style={[styles.header, barStyle]}>
          <Column fill gap="none">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              preserveCase={preserveTitleCase}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" label={translate('common.close')} onPress={requestClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, barStyle && styles.paddedTop]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={[styles.footer, barStyle]}>
            {footer}
          </Column>
        ) : null}
      </Appear>
      {isConfirmingClose && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  floating: { borderRadius: radii.sheet },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  // Leaves the height to the field being typed in.
  hiddenBar: { display: 'none' },
  paddedTop: { paddingTop: spacing.md },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
