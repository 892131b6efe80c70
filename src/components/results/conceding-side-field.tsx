import type { Match } from '@/api';
import { CheckRow, Field, ListCard } from '@/components/ui';
import { getSideName, getSideTeam, TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';

import type { useResultForm } from './use-result-form';

type ConcedingSideFieldProps = { match: Match; form: ReturnType<typeof useResultForm> };

export function ConcedingSideField({ match, form }: ConcedingSideFieldProps) {
  const { resultType, result, sideOptions, selectSide } = form;
  if (resultType === 'played') return null;
  const hintType = result.concedingSide === 'both' ? 'both' : resultType;

  return (
    <Field
      label={translate(`results.entry.${resultType}Side`)}
      hint={translate(`results.entry.${hintType}Hint`)}
    >
      <ListCard>
        {sideOptions.map((side) => (
          <CheckRow
            key={side}
            role="radio"
            title={side === 'both' ? translate('results.entry.both') : getSideName(match, side)}
            leading={<TeamCrest team={side === 'both' ? undefined : getSideTeam(match, side)} />}
            isChecked={result.concedingSide === side}
            onChange={() => selectSide(side)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
