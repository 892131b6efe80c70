import {
  DateField,
  DateRangeField,
  Field,
  SegmentedControl,
  Select,
  TextField,
} from '@/components/ui';
import { DISCIPLINES } from '@/components/volleyball';
import { formatDate, getToday, translate } from '@/i18n';

import { changeDiscipline } from '../values';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';
import { TimeZoneField } from './time-zone-field';

const VISIBILITIES = [
  { value: 'public', icon: 'earth-outline' },
  { value: 'private', icon: 'lock-closed-outline' },
] as const;

export function BasicsStep({ values, errors, saved, onChange }: StepProps) {
  const disciplineLock = getLockReason(saved, 'discipline');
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
      <DatesField values={values} errors={errors} saved={saved} onChange={onChange} />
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

/** Once the first day is locked, only the last day can move. */
function DatesField({ values: { dates }, errors, saved, onChange }: StepProps) {
  const error = errors.startDate ?? errors.endDate;
  if (dates && getLockReason(saved, 'startDate')) {
    return (
      <DateField
        label={translate('wizard.basics.lastDay')}
        value={dates.endDate}
        minDate={dates.startDate}
        hint={translate('wizard.basics.firstDayLocked', { date: formatDate(dates.startDate) })}
        error={error}
        onChange={(endDate) => onChange({ dates: { ...dates, endDate } })}
      />
    );
  }
  return (
    <DateRangeField
      label={translate('wizard.basics.dates')}
      value={dates}
      minDate={getToday()}
      error={error}
      onChange={(changedDates) => onChange({ dates: changedDates })}
    />
  );
}
