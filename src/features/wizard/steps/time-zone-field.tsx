import { useState } from 'react';

import { CheckRow, ListCard, PickerField, Sheet, Text, TextField } from '@/components/ui';
import { foldText, translate } from '@/i18n';

// The names in the IANA database's zone.tab. Hermes has no Intl.supportedValuesOf.
import timeZones from './time-zones.json';

const MAX_RESULT_COUNT = 12;

/** Splits "America/Argentina/Buenos_Aires" into "Buenos Aires" and "America, Argentina". */
function describeTimeZone(timeZone: string) {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  return { title: parts.at(-1) ?? timeZone, subtitle: parts.slice(0, -1).join(', ') };
}

function searchTimeZones(text: string): string[] {
  const foldedText = foldText(text).replaceAll(' ', '_');
  return timeZones.filter((name) => foldText(name).includes(foldedText)).slice(0, MAX_RESULT_COUNT);
}

interface TimeZoneFieldProps {
  value: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange, ...fieldProps }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const label = translate('wizard.basics.timeZone');
  const results = text.trim() === '' ? [value] : searchTimeZones(text);

  function closeSheet() {
    setIsOpen(false);
    setText('');
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        icon="time-outline"
        valueText={describeTimeZone(value).title}
        placeholder={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={closeSheet}>
        <TextField
          label={translate('wizard.basics.timeZoneSearch')}
          icon="search"
          value={text}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
        />
        {results.length === 0 ? (
          <Text color="textSecondary">{translate('wizard.basics.noTimeZone')}</Text>
        ) : (
          <ListCard>
            {results.map((timeZone) => (
              <CheckRow
                key={timeZone}
                {...describeTimeZone(timeZone)}
                role="radio"
                isChecked={timeZone === value}
                onChange={() => {
                  closeSheet();
                  onChange(timeZone);
                }}
              />
            ))}
          </ListCard>
        )}
      </Sheet>
    </>
  );
}
