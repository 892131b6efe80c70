import { Field, ListCard, NumberStepper, SegmentedControl } from '@/components/ui';
import { PoolFormatSteppers } from '@/components/volleyball/pool-format-steppers';
import { translate } from '@/i18n';

import { CAPACITY_RANGE } from '../validation';
import { changeCapacity } from '../values';
import { PublishSummary } from './publish-summary';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';

const RANKING_RULES = ['points_first', 'wins_first'] as const;

export function FormatStep({ values, errors, saved, onChange }: StepProps) {
  const lockReason = getLockReason(saved, 'poolCount');

  return (
    <>
      <StepHeading
        title={translate('wizard.format.title')}
        intro={translate('wizard.format.intro')}
        lockReason={lockReason}
      />
      <ListCard>
        <NumberStepper
          {...CAPACITY_RANGE}
          label={translate('wizard.format.capacity')}
          hint={translate('wizard.format.capacityHint')}
          value={values.capacity}
          error={errors.capacity}
          onChange={(capacity) =>
            onChange(lockReason ? { capacity } : changeCapacity(values, capacity))
          }
        />
        <PoolFormatSteppers
          teamCount={(lockReason ? saved?.confirmedCount : values.capacity) ?? CAPACITY_RANGE.min}
          format={values}
          errors={errors}
          disabled={Boolean(lockReason)}
          onChange={onChange}
        />
      </ListCard>
      <Field
        label={translate('wizard.format.rankingRule')}
        hint={translate(`wizard.format.rankingHint.${values.rankingRule}`)}
        error={errors.rankingRule}
      >
        <SegmentedControl
          label={translate('wizard.format.rankingRule')}
          options={RANKING_RULES.map((value) => ({
            value,
            label: translate(`wizard.format.ranking.${value}`),
          }))}
          value={values.rankingRule}
          disabled={Boolean(getLockReason(saved, 'rankingRule'))}
          onChange={(rankingRule) => onChange({ rankingRule })}
        />
      </Field>
      {!saved && <PublishSummary values={values} />}
    </>
  );
}
