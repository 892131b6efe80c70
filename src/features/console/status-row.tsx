import { StyleSheet, View } from 'react-native';

import type { Match, PointEvent } from '@/api';
import { getSideName } from '@/components/volleyball';
import { getRallyWinners } from '@/scoring/rules/match-state';
import { getOpponent } from '@/scoring/rules/sets';
import type { MatchState } from '@/scoring/rules/types';
import { colors, radii, spacing } from '@/theme';

import { fitFontSize, type ConsoleLayout } from './console-layout';
import { ConsoleText } from './console-text';
import { describeBanner, getBannerTitle, type Banner } from './match-descriptions';
import { FirstServePrompt, SideSwitchPrompt } from './prompts';
import { RallyStrip } from './rally-strip';
import { TimeoutRing } from './timeout-ring';
import type { RecordEvent } from './use-record-event';
import { useRunningTimeout } from './use-running-timeout';

const MIN_ONE_LINE_BANNER_SIZE = 28;

interface StatusRowProps {
  match: Match;
  events: PointEvent[];
  state: MatchState;
  banner: Banner | null;
  hasSideSwitch: boolean;
  layout: ConsoleLayout;
  recordEvent: RecordEvent;
  onSwitchSides(): void;
  onKeepSides(): void;
}

/** The countdown, banner and prompts share this row, so none covers another or a tap area. */
export function StatusRow(props: StatusRowProps) {
  const { match, state, banner, hasSideSwitch, layout } = props;
  const timeout = useRunningTimeout(match.rules, props.events);
  const isFirstServe = state.currentSet.home + state.currentSet.away === 0;
  const hasMessage = banner !== null || isFirstServe;
  const receivingSide = getOpponent(state.servingSide);

  const ringSize =
    Math.min(layout.statusHeight, layout.panelWidth * 0.3) * (hasSideSwitch ? 0.7 : 1);
  const sharedWidth = layout.panelWidth - (timeout ? ringSize + layout.gap : 0);
  const promptWidth = hasMessage ? sharedWidth * 0.56 : sharedWidth;
  const messageWidth = hasSideSwitch ? sharedWidth - promptWidth - layout.gap : sharedWidth;

  return (
    <View style={[styles.row, { height: layout.statusHeight, gap: layout.gap }]}>
      {timeout && (
        <TimeoutRing
          match={match}
          timeout={timeout}
          size={ringSize}
          hasCaption={!hasMessage && !hasSideSwitch}
        />
      )}
      {banner && (
        <BannerBox
          match={match}
          banner={banner}
          width={messageWidth}
          height={layout.statusHeight}
        />
      )}
      {isFirstServe && (
        <FirstServePrompt
          receivingTeam={getSideName(match, receivingSide)}
          width={messageWidth}
          onChange={() => props.recordEvent(`first_serve_${receivingSide}`)}
        />
      )}
      {hasSideSwitch && (
        <SideSwitchPrompt
          width={promptWidth}
          onSwitch={props.onSwitchSides}
          onKeep={props.onKeepSides}
        />
      )}
      {!timeout && !hasMessage && !hasSideSwitch && (
        <RallyStrip winners={getRallyWinners(state)} width={layout.panelWidth} />
      )}
    </View>
  );
}

interface BannerBoxProps {
  match: Match;
  banner: Banner;
  width: number;
  height: number;
}

function BannerBox({ match, banner, width, height }: BannerBoxProps) {
  const title = getBannerTitle(banner);
  const isWon = banner.kind === 'setWon' || banner.kind === 'matchWon';
  const textWidth = width - spacing.md;
  const oneLineSize = fitFontSize(title.length, textWidth, height * 0.62);
  const twoLineSize = fitFontSize(title.length / 2, textWidth, MIN_ONE_LINE_BANNER_SIZE);

  return (
    <View
      accessible
      role="group"
      aria-label={describeBanner(match, banner)}
      style={[styles.banner, { backgroundColor: isWon ? colors[banner.side] : colors.white }]}
    >
      <ConsoleText variant="title" size={Math.max(oneLineSize, twoLineSize)} color="onAccent">
        {title}
      </ConsoleText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  banner: { flex: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.card },
});
