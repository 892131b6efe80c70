import {
  Column,
  FieldMessage,
  ListCard,
  Notice,
  NumberStepper,
  SegmentedControl,
  SwitchRow,
} from '@/components/ui';
import { getUsualSurface } from '@/components/volleyball';
import { isInRange } from '@/components/volleyball/pool-format';
import { translate } from '@/i18n';

import {
  listVisibleRulesFields,
  RULES_RANGES,
  type RulesName,
  type WizardErrors,
} from '../validation';
import { DISCIPLINE_DEFAULTS, type RulesValues } from '../values';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';

const BEST_OF_VALUES = [1, 3, 5] as const;

export function RulesStep({ values, errors, saved, onChange }: StepProps) {
  const { rules, bracketRules } = values;
  const defaults = DISCIPLINE_DEFAULTS[values.discipline];
  const lockReason = getLockReason(saved, 'rules');
  const fieldProps = { errors, disabled: Boolean(lockReason) };
  const examplePoints = isInRange(rules.setPoints, RULES_RANGES.setPoints)
    ? rules.setPoints
    : defaults.rules.setPoints;

  return (
    <>
      <StepHeading
        title={translate('wizard.rules.title')}
        intro={translate(
          saved
            ? 'wizard.rules.editIntro'
            : `wizard.rules.intro.${getUsualSurface(values.discipline)}`,
        )}
        lockReason={lockReason}
      />
      <RulesFields
        {...fieldProps}
        name="rules"
        rules={rules}
        onChange={(changedRules) => onChange({ rules: changedRules })}
      />
      <Notice message={translate('wizard.rules.lead', { points: examplePoints })} />
      <ListCard>
        <SwitchRow
          title={translate('wizard.rules.hasBracketRules')}
          subtitle={translate('wizard.rules.hasBracketRulesHint')}
          value={bracketRules !== null}
          disabled={fieldProps.disabled}
          onChange={(isOn) => onChange({ bracketRules: isOn ? { ...rules, bestOf: 3 } : null })}
        />
      </ListCard>
      {bracketRules && (
        <RulesFields
          {...fieldProps}
          name="bracketRules"
          rules={bracketRules}
          onChange={(changedRules) => onChange({ bracketRules: changedRules })}
        />
      )}
    </>
  );
}

interface RulesFieldsProps {
  name: RulesName;
  rules: RulesValues;
  errors: WizardErrors;
  disabled: boolean;
  onChange: (rules: RulesValues) => void;
}

function RulesFields({ name, rules, errors, disabled, onChange }: RulesFieldsProps) {
  return (
    <Column gap="lg">
      <SegmentedControl
        label={translate(`wizard.rules.${name}.bestOf`)}
        options={BEST_OF_VALUES.map((value) => ({
          value,
          label: translate('labels.bestOf', { count: value }),
        }))}
        value={rules.bestOf}
        disabled={disabled}
        onChange={(bestOf) => onChange({ ...rules, bestOf })}
      />
      <FieldMessage error={errors[name] ?? errors[`${name}.bestOf`]} />
      <ListCard>
        {listVisibleRulesFields(rules).map((field) => (
          <NumberStepper
            key={field}
            {...RULES_RANGES[field]}
            step={field === 'timeoutSeconds' ? 5 : 1}
            label={translate(`wizard.rules.${name}.${field}`)}
            hint={translate(`wizard.rules.hints.${field}`, { number: rules.bestOf })}
            value={rules[field]}
            error={errors[`${name}.${field}`]}
            disabled={disabled}
            onChange={(value) => onChange({ ...rules, [field]: value })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
