import { ListCard, NumberStepper, Select, SwitchRow } from '@/components/ui';
import { AGE_CATEGORIES } from '@/components/volleyball';
import { translate } from '@/i18n';

import { getRosterMaxRange, getWomenQuotaRange, ROSTER_RANGE } from '../validation';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';

export function TeamsStep({ values, errors, saved, onChange }: StepProps) {
  const lockReason = getLockReason(saved, 'ageCategory');
  const disabled = Boolean(lockReason);

  function getStepperProps(field: 'rosterMin' | 'rosterMax' | 'minWomenOnCourt') {
    return {
      value: values[field],
      error: errors[field],
      disabled,
      onChange: (value: number | null) => onChange({ [field]: value }),
    };
  }

  return (
    <>
      <StepHeading
        title={translate('wizard.teams.title')}
        intro={translate('wizard.teams.intro')}
        lockReason={lockReason}
      />
      <Select
        label={translate('wizard.teams.ageCategory')}
        options={AGE_CATEGORIES.map((value) => ({
          value,
          label: translate(`labels.ageCategory.${value}`),
        }))}
        value={values.ageCategory}
        hint={translate(`wizard.teams.ageHint.${values.ageCategory}`)}
        error={errors.ageCategory}
        disabled={disabled}
        onChange={(ageCategory) => onChange({ ageCategory })}
      />
      <ListCard>
        <NumberStepper
          {...getStepperProps('rosterMin')}
          {...ROSTER_RANGE}
          label={translate('wizard.teams.rosterMin')}
          hint={translate('wizard.teams.rosterMinHint')}
        />
        <NumberStepper
          {...getStepperProps('rosterMax')}
          {...getRosterMaxRange(values)}
          label={translate('wizard.teams.rosterMax')}
          hint={translate('wizard.teams.rosterMaxHint')}
        />
        <NumberStepper
          {...getStepperProps('minWomenOnCourt')}
          {...getWomenQuotaRange(values)}
          label={translate('wizard.teams.women')}
          hint={translate('wizard.teams.womenHint', { count: values.minWomenOnCourt ?? 0 })}
        />
      </ListCard>
      <ListCard>
        <SwitchRow
          title={translate('wizard.teams.requiresApproval')}
          subtitle={translate('wizard.teams.requiresApprovalHint')}
          value={values.requiresApproval}
          onChange={(requiresApproval) => onChange({ requiresApproval })}
        />
      </ListCard>
    </>
  );
}
