import { translateFieldError } from './field-errors';
import { translate } from './translate';

describe('translate', () => {
  it('inserts values verbatim, even when they look like placeholders', () => {
    expect(translate('labels.versus', { home: '%{away} $& <b>', away: 'Net Gains' })).toBe(
      '%{away} $& <b> v Net Gains',
    );
  });

  it.each([
    [0, 'Full'],
    [1, '1 spot left'],
    [7, '7 spots left'],
  ])('selects the plural form for a count of %d', (count, expected) => {
    expect(translate('labels.openSpots', { count })).toBe(expected);
  });
});

describe('translateFieldError', () => {
  it('names the limit', () => {
    expect(translateFieldError({ code: 'too_long', limit: 60 })).toBe('Use at most 60 characters');
  });

  it('names the duplicate value', () => {
    expect(translateFieldError({ code: 'duplicate', value: 'Dig Deep' })).toContain('“Dig Deep”');
  });
});
