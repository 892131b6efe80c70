import type { Match } from '@/api';
import { Notice } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { translate } from '@/i18n';

/** Explains a result that does not count yet, or that was not played to the end. */
export function ResultNotice({ match }: { match: Match }) {
  const { status, resultType, concedingSide } = match.snapshot;
  if (status === 'awaiting_confirmation') {
    return (
      <Notice icon="time-outline" message={translate('liveMatch.result.awaitingConfirmation')} />
    );
  }
  if (status === 'disputed') {
    return <Notice tone="warning" message={translate('liveMatch.result.disputed')} />;
  }
  if (!concedingSide || !resultType || resultType === 'played') return null;

  const message =
    concedingSide === 'both'
      ? translate('liveMatch.result.bothForfeit')
      : translate(`liveMatch.result.${resultType}`, { team: getSideName(match, concedingSide) });
  return <Notice icon="flag-outline" message={message} />;
}
