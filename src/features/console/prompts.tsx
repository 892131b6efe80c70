import { StyleSheet, View } from 'react-native';

import { Column, Icon, Touchable } from '@/components/ui';
import { Mark } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, radii, sizes, spacing } from '@/theme';

import { fitFontSize } from './console-layout';
import { ConsoleText } from './console-text';

/** Below this width a prompt drops its icon and wraps its title. */
const MIN_WIDE_WIDTH = 270;

interface SideSwitchPromptProps {
  width: number;
  onSwitch(): void;
  onKeep(): void;
}

export function SideSwitchPrompt({ width, onSwitch, onKeep }: SideSwitchPromptProps) {
  const isWide = width >= MIN_WIDE_WIDTH;
  const size = isWide ? 32 : fitFontSize(6, width - sizes.touchTarget - spacing.sm, 24);

  return (
    <View style={[styles.sideSwitch, { width }]}>
      <Touchable onPress={onSwitch} style={styles.content}>
        {isWide && <Icon name="swap-horizontal" size={32} color="onAccent" />}
        <ConsoleText variant="title" size={size} color="onAccent" style={styles.shrink}>
          {translate('console.sideSwitch.title')}
        </ConsoleText>
      </Touchable>
      <Touchable
        aria-label={translate('console.sideSwitch.keep')}
        onPress={onKeep}
        style={[styles.keep, isWide && styles.wideKeep]}
      >
        <Icon name="close" size={26} color="onAccent" />
      </Touchable>
    </View>
  );
}

interface FirstServePromptProps {
  /** The team that would serve after the change. */
  receivingTeam: string;
  width: number;
  onChange(): void;
}

export function FirstServePrompt({ receivingTeam: team, width, onChange }: FirstServePromptProps) {
  const isWide = width >= MIN_WIDE_WIDTH;

  return (
    <Touchable
      aria-label={translate('console.firstServe.label', { team })}
      onPress={onChange}
      style={[styles.content, styles.firstServe, isWide && styles.wideFirstServe]}
    >
      {isWide && <Mark size={34} color={colors.white} />}
      <Column gap="none" style={styles.shrink}>
        <ConsoleText
          variant="button"
          size={fitFontSize(6, width - spacing.md, 22)}
          align={isWide ? 'left' : 'center'}
        >
          {translate('console.firstServe.title')}
        </ConsoleText>
        {isWide && (
          <ConsoleText variant="control" size={14} align="left" numberOfLines={1}>
            {translate('console.firstServe.detail', { team })}
          </ConsoleText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  shrink: { flexShrink: 1 },
  sideSwitch: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.success,
  },
  keep: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderLeftColor: colors.consoleBackground,
  },
  wideKeep: { width: 72 },
  firstServe: { borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  wideFirstServe: { paddingHorizontal: spacing.lg },
});
