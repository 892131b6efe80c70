import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '@/i18n';
import { spacing, useLayout } from '@/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';
import { useGoBack } from './use-go-back';

export const SCREEN_HEADER_HEIGHT = 68;

export type ScreenHeaderProps = {
  title: string;
  /** Set when the title is a name that a user typed. */
  preserveTitleCase?: boolean;
  subtitle?: ReactNode;
  /** A tab's root screen: a large title, no back button, and no bottom safe-area inset. */
  isTab?: boolean;
  /** A multi-column screen: on a tablet it uses the whole width and has a large title. */
  isWide?: boolean;
  headerRight?: ReactNode;
  /** Where Back leads when there is no history. Defaults to Discover. */
  fallbackHref?: Href;
  /** Replaces the back navigation. */
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  preserveTitleCase,
  subtitle,
  isTab,
  isWide,
  headerRight,
  fallbackHref,
  onBack,
}: ScreenHeaderProps) {
  const goBack = useGoBack(fallbackHref);
  const { isCompact, isTablet, isShort } = useLayout();
  const isSpacious = isWide && isTablet && !isShort;
  const regularVariant = isCompact && preserveTitleCase ? 'subheading' : 'heading';
  return (
    <Row gap="md" style={[styles.header, isSpacious && styles.spacious]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          label={translate('common.back')}
          onPress={onBack ?? goBack}
        />
      )}
      <Column fill gap="none">
        <Text
          role="heading"
          variant={isTab || isSpacious ? 'title' : regularVariant}
          preserveCase={preserveTitleCase}
          numberOfLines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {headerRight}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SCREEN_HEADER_HEIGHT,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  spacious: { paddingVertical: spacing.screen },
});
