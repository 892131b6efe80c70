import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { formatScore } from '@/i18n';
import { INDOOR_RULES } from '@dev/cases/event-notation';

import { SetScoresForm } from './set-scores-form';
import { useSetScoresForm } from './use-set-scores-form';

function ResultForm() {
  const form = useSetScoresForm(INDOOR_RULES);
  return (
    <>
      <SetScoresForm form={form} teamNames={{ home: 'Home', away: 'Away' }} />
      <Text testID="result">{form.setScores?.map(formatScore).join(' ') ?? 'none'}</Text>
    </>
  );
}

function typeSet(setNumber: number, home: number, away: number) {
  fireEvent.changeText(screen.getByLabelText(`Set ${setNumber}, Home`), String(home));
  fireEvent.changeText(screen.getByLabelText(`Set ${setNumber}, Away`), String(away));
}

beforeEach(() => render(<ResultForm />));

test('accepts a set that went past its target with a lead of 2', () => {
  typeSet(1, 31, 29);
  typeSet(2, 25, 0);

  expect(screen.getByTestId('result')).toHaveTextContent('31–29 25–0');
});

test.each([
  [25, 24, /Set 1 isn’t over/],
  [27, 20, /Set 1 would have ended sooner/],
])('explains why %d–%d is not a set', (home, away, message) => {
  typeSet(1, home, away);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('adds the deciding set when the teams are level', () => {
  typeSet(1, 25, 20);
  typeSet(2, 20, 25);

  expect(screen.getByLabelText('Set 3, Home')).toBeOnTheScreen();
  expect(screen.getByTestId('result')).toHaveTextContent('none');
});

test('drops the deciding set when a change ends the match earlier', () => {
  typeSet(1, 25, 20);
  typeSet(2, 20, 25);
  typeSet(3, 15, 10);

  typeSet(2, 25, 23);

  expect(screen.getByTestId('result')).toHaveTextContent('25–20 25–23');
});
