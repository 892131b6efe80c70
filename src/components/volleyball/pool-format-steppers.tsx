import { Divider, NumberStepper } from '@/components/ui';
import { translate } from '@/i18n';

import {
  formatPoolSize,
  getAdvanceRange,
  getPoolCountRange,
  type PoolFormat,
  type PoolFormatErrors,
} from './pool-format';

interface PoolFormatSteppersProps {
  teamCount: number;
  format: PoolFormat;
  errors: PoolFormatErrors;
  disabled?: boolean;
  onChange: (changes: Partial<PoolFormat>) => void;
}

/** Two rows for a ListCard: the number of pools, and the teams that advance from each. */
export function PoolFormatSteppers({
  teamCount,
  format,
  errors,
  disabled,
  onChange,
}: PoolFormatSteppersProps) {
  const poolCount = format.poolCount || 1;
  const hasBracket = poolCount > 1 || format.advancePerPool !== 1;

  return (
    <>
      <NumberStepper
        {...getPoolCountRange(teamCount)}
        label={translate('poolFormat.poolCount')}
        hint={translate(poolCount === 1 ? 'poolFormat.singlePool' : 'poolFormat.poolSize', {
          size: formatPoolSize(teamCount, poolCount),
        })}
        value={format.poolCount}
        error={errors.poolCount}
        disabled={disabled}
        onChange={(value) => onChange({ poolCount: value })}
      />
      <Divider />
      <NumberStepper
        {...getAdvanceRange(teamCount, poolCount)}
        label={translate('poolFormat.advancePerPool')}
        hint={translate(hasBracket ? 'poolFormat.advanceHint' : 'poolFormat.noBracket')}
        value={format.advancePerPool}
        error={errors.advancePerPool}
        disabled={disabled}
        onChange={(value) => onChange({ advancePerPool: value })}
      />
    </>
  );
}
