import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderScreen } from '@dev/testing';

import {
  DateField,
  DateRangeField,
  NumberStepper,
  Select,
  Slider,
  TextField,
  TimeField,
  type DateRange,
} from '.';

function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('NumberStepper', () => {
  async function renderStepper(value: number) {
    const onChange = jest.fn();
    await renderScreen(() => (
      <NumberStepper label="Points" value={value} min={5} max={50} onChange={onChange} />
    ));
    return onChange;
  }

  it('passes on a typed value outside its range, for validation to report', async () => {
    const onChange = await renderStepper(21);
    fireEvent.changeText(screen.getByLabelText('Points'), '0');
    expect(onChange).toHaveBeenCalledWith(0);
  });

  it('does not read a pasted decimal as a whole number', async () => {
    const onChange = await renderStepper(21);
    fireEvent.changeText(screen.getByLabelText('Points'), '2,5');
    expect(onChange).not.toHaveBeenCalled();
  });

  it('steps a value outside its range back into it', async () => {
    const onChange = await renderStepper(0);
    pressControl('button', 'Increase Points');
    expect(onChange).toHaveBeenCalledWith(5);
  });
});

describe('DateField', () => {
  it('reaches a birth date through its year and month', async () => {
    const onChange = jest.fn();
    await renderScreen(() => (
      <DateField
        label="Born"
        value={null}
        startsWithYear
        maxDate="2020-01-01"
        onChange={onChange}
      />
    ));

    pressControl('button', 'Born, Choose a date');
    pressControl('radio', '1996');
    pressControl('radio', 'February');
    pressControl('button', '29 February 1996');

    expect(onChange).toHaveBeenCalledWith('1996-02-29');
  });
});

describe('DateRangeField', () => {
  function RangeForm() {
    const [range, setRange] = useState<DateRange | null>(null);
    return <DateRangeField label="Dates" value={range} minDate="2040-06-10" onChange={setRange} />;
  }

  async function selectDays(...days: number[]) {
    await renderScreen(RangeForm);
    pressControl('button', 'Dates, Choose the dates');
    days.forEach((day) => pressControl('button', `${day} June 2040`));
    pressControl('button', 'Done');
  }

  it('extends the range to a later second day', async () => {
    await selectDays(16, 17);
    expect(screen.getByText('16–17 June 2040')).toBeOnTheScreen();
  });

  it('restarts the range at an earlier second day', async () => {
    await selectDays(17, 16);
    expect(screen.getByText('Sat 16 June 2040')).toBeOnTheScreen();
  });

  it('ignores a day before minDate', async () => {
    await selectDays(9);
    expect(screen.getByText('Choose the dates')).toBeOnTheScreen();
  });
});

it('TimeField keeps the minutes when the hour changes', async () => {
  const onChange = jest.fn();
  await renderScreen(() => <TimeField label="Start" value="09:30" onChange={onChange} />);

  pressControl('button', 'Start, 09:30');
  pressControl('radio', 'Hour 08');

  expect(onChange).toHaveBeenCalledWith('08:30');
});

it('Select reports the chosen option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'u16', label: 'U16' },
    { value: 'u18', label: 'U18' },
  ];
  await renderScreen(() => (
    <Select label="Age" options={options} value="u16" onChange={onChange} />
  ));

  pressControl('button', 'Age, U16');
  fireEvent.press(await screen.findByRole('radio', { name: 'U18' }));

  expect(onChange).toHaveBeenCalledWith('u18');
});

it('Slider steps with a screen reader’s adjust gesture', async () => {
  const onChange = jest.fn();
  await renderScreen(() => (
    <Slider
      label="Radius"
      value={50}
      valueText="50 km"
      min={5}
      max={200}
      step={5}
      onChange={onChange}
    />
  ));

  fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onChange).toHaveBeenCalledWith(55);
});

describe('TextField', () => {
  it('announces its error on iOS, which has no live regions', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await renderScreen(() => <TextField label="Name" error="Enter a name." />);
    expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a name.']] : []);
  });
});
