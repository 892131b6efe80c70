import { ListCard, NumberStepper, Row, SwitchRow, TimeField } from '@/components/ui';
import { PoolFormatSteppers } from '@/components/volleyball/pool-format-steppers';
import { translate } from '@/i18n';

import {
  allowsThirdPlaceMatch,
  SLOT_RANGE,
  type SettingsErrors,
  type SettingsValues,
} from './schedule-settings';

interface SettingsFieldsProps {
  teamCount: number;
  values: SettingsValues;
  errors: SettingsErrors;
  onChange: (changes: Partial<SettingsValues>) => void;
}

export function SettingsFields({ teamCount, values, errors, onChange }: SettingsFieldsProps) {
  const isThirdPlaceAllowed = allowsThirdPlaceMatch(values);
  return (
    <>
      <Row gap="md" align="flex-start">
        <TimeField
          fill
          label={translate('dashboard.schedule.dayStart')}
          value={values.dayStartTime}
          error={errors.dayStartTime}
          onChange={(dayStartTime) => onChange({ dayStartTime })}
        />
        <TimeField
          fill
          label={translate('dashboard.schedule.dayEnd')}
          value={values.dayEndTime}
          error={errors.dayEndTime}
          onChange={(dayEndTime) => onChange({ dayEndTime })}
        />
      </Row>
      <ListCard>
        <NumberStepper
          {...SLOT_RANGE}
          step={5}
          label={translate('dashboard.schedule.slotMinutes')}
          hint={translate('dashboard.schedule.slotHint')}
          value={values.slotMinutes}
          error={errors.slotMinutes}
          onChange={(slotMinutes) => onChange({ slotMinutes })}
        />
        <PoolFormatSteppers
          teamCount={teamCount}
          format={values}
          errors={errors}
          onChange={onChange}
        />
        <SwitchRow
          title={translate('dashboard.schedule.thirdPlace')}
          subtitle={
            isThirdPlaceAllowed ? undefined : translate('dashboard.schedule.thirdPlaceUnavailable')
          }
          value={values.hasThirdPlaceMatch && isThirdPlaceAllowed}
          disabled={!isThirdPlaceAllowed}
          onChange={(hasThirdPlaceMatch) => onChange({ hasThirdPlaceMatch })}
        />
      </ListCard>
    </>
  );
}
