import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CitySearch, CurrentLocationButton } from '@/components/location';
import { Button, Column, Sheet, Text } from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useSearchAreaActions } from '@/queries/search-area';
import { spacing, useLayout } from '@/theme';

/** Explains why the app wants the location before the system asks, and offers a typed city. */
export function LocationPrompt() {
  const { selectCity, selectPosition } = useSearchAreaActions();
  const [hasLocationFailed, setHasLocationFailed] = useState(false);
  const [isTypingCity, setIsTypingCity] = useState(false);
  // On a small phone, the explanation of a failure takes the introduction's space.
  const hasIntroduction = !useLayout().isCompact || !hasLocationFailed;

  return (
    <Column gap="screen" align="center" justify="center" style={styles.container}>
      {hasIntroduction && <CourtIllustration />}
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {translate('discover.prompt.title')}
        </Text>
        {hasIntroduction && (
          <Text color="textSecondary" align="center">
            {translate('discover.prompt.message')}
          </Text>
        )}
      </Column>
      <Column style={styles.content}>
        <CurrentLocationButton
          variant={hasLocationFailed ? 'secondary' : 'primary'}
          onLocate={selectPosition}
          onFail={() => setHasLocationFailed(true)}
        />
        <Button
          label={translate('discover.prompt.typeCity')}
          variant={hasLocationFailed ? 'primary' : 'text'}
          onPress={() => setIsTypingCity(true)}
        />
      </Column>
      <Sheet
        isVisible={isTypingCity}
        title={translate('discover.area.title')}
        onClose={() => setIsTypingCity(false)}
      >
        <CitySearch autoFocus onSelect={selectCity} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.sm },
  content: { width: '100%', maxWidth: 320 },
});
