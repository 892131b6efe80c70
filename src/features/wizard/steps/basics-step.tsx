import {
  DateRangeField,
  Field,
  SegmentedControl,
  Select,
  TextField,
} from '@/components/ui';
import { getToday, translate } from '@/i18n';

import { changeDiscipline } from '../values';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';
import { TimeZoneField } from './time-zone-field';

const DISCIPLINES = ['indoor6', 'beach2', 'beach3', 'beach4', 'green'] as const;
const VISIBILITIES = [
  { value: 'public', icon: 'earth-outline' },
  { value: 'private', icon: 'lock-closed-outline' },
] as const;

export function BasicsStep({ values, errors, saved, onChange }: StepProps) {
  const disciplineLock = getLockReason(saved, 'discipline');
  const datesLock = getLockReason(saved, 'startDate');
  const timeZoneLock = getLockReason(saved, 'timeZone');

  return (
    <>
      <StepHeading
        title={translate('wizard.basics.title')}
        intro={translate('wizard.basics.intro')}
      />
      <TextField
        label={translate('wizard.basics.name')}
        placeholder={translate('wizard.basics.namePlaceholder')}
        value={values.name}
        error={errors.name}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(name) => onChange({ name })}
      />
      <Select
        label={translate('wizard.basics.discipline')}
        options={DISCIPLINES.map((value) => ({
          value,
          label: translate(`labels.discipline.${value}`),
        }))}
        value={values.discipline}
        hint={disciplineLock}
        error={errors.discipline}
        disabled={Boolean(disciplineLock)}
        onChange={(discipline) => onChange(changeDiscipline(values, discipline))}
      />
      <DateRangeField
        label={translate('wizard.basics.dates')}
        value={values.dates}
        minDate={getToday()}
        hint={datesLock}
        error={errors.startDate ?? errors.endDate}
        disabled={Boolean(datesLock)}
        onChange={(dates) => onChange({ dates })}
      />
      <Field
        label={translate('wizard.basics.visibility')}
        hint={translate(`wizard.basics.visibilityHint.${values.visibility}`)}
        error={errors.visibility}
      >
        <SegmentedControl
          label={translate('wizard.basics.visibility')}
          options={VISIBILITIES.map((option) => ({
            ...option,
            label: translate(`labels.visibility.${option.value}`),
          }))}
          value={values.visibility}
          onChange={(visibility) => onChange({ visibility })}
        />
      </Field>
      <TimeZoneField
        value={values.timeZone}
        hint={timeZoneLock}
        error={errors.timeZone}
        disabled={Boolean(timeZoneLock)}
        onChange={(timeZone) => onChange({ timeZone })}
      />
    </>
  );
}
