import {
  buildErrorResponse,
  buildTournamentSummary,
  createFakeAdapters,
  createFakeApi,
  FAKE_POSITION,
  renderScreen,
  type FakeApi,
} from '@dev/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { City, TournamentSummary } from '@/api';
import type { LocationAdapter } from '@/device';
import { pressControl } from '@dev/testing/interactions';

import { DiscoverScreen } from './discover-screen';

// FlashList updates its state from an animation frame, outside `act`. Browser tests cover the real list.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const RIMINI: City = { name: 'Rimini', country: 'Italy', countryCode: 'IT', ...FAKE_POSITION };
const MILAN: City = { ...RIMINI, name: 'Milan', lat: 45.46, lng: 9.19 };
const TOURNAMENT_NAME = 'Riviera Summer Open';

function createApi(tournaments: TournamentSummary[] = [buildTournamentSummary()]) {
  return createFakeApi()
    .on('GET', '/geo/nearest-city', RIMINI)
    .on('GET', '/geo/city', [MILAN])
    .on('GET', '/tournaments', { tournaments });
}

function renderDiscover(api: FakeApi, location: Partial<LocationAdapter> = {}) {
  const adapters = { location: { ...createFakeAdapters().location, ...location } };
  return renderScreen(DiscoverScreen, { api, adapters });
}

const getLastSearch = (api: FakeApi) => api.getRequests('GET', '/tournaments').at(-1)?.query;

describe('the search area', () => {
  test('is 50 km around the position, rounded to about a kilometre', async () => {
    const api = createApi();
    await renderDiscover(api, { getPosition: async () => ({ lat: 44.06123, lng: 12.56789 }) });

    await screen.findByText(TOURNAMENT_NAME);

    expect(screen.getByText('Rimini · within 50 km')).toBeOnTheScreen();
    expect(getLastSearch(api)).toEqual({ lat: '44.06', lng: '12.57', radius: '50' });
  });

  test('is explained before the system asks for permission', async () => {
    const { adapters } = await renderDiscover(createApi(), {
      getPermission: async () => 'undetermined',
    });
    await screen.findByText(/uses your rough location/);
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();

    await pressControl('Use my location');

    expect(await screen.findByText(TOURNAMENT_NAME)).toBeOnTheScreen();
  });

  test('can be a typed city when permission is denied', async () => {
    const api = createApi();
    await renderDiscover(api, { getPermission: async () => 'denied' });

    await pressControl('Type a city');
    fireEvent.changeText(screen.getByLabelText('City'), 'milano');
    await pressControl(/Milan/);

    await screen.findByText(TOURNAMENT_NAME);
    expect(getLastSearch(api)).toMatchObject({ lat: '45.46', lng: '9.19' });
  });

  test('is not needed to create a tournament', async () => {
    const { getPathname } = await renderDiscover(createApi(), {
      getPermission: async () => 'denied',
    });

    await pressControl('Create');

    expect(getPathname()).toBe('/tournaments/new');
  });

  test('is asked for again when the phone has no position', async () => {
    await renderDiscover(createApi(), { getPosition: () => Promise.reject(new Error('No fix')) });

    await pressControl('Use my location');

    expect(await screen.findByText(/We couldn’t find your position/)).toBeOnTheScreen();
  });

  test('has no name far from any city', async () => {
    const notFound = buildErrorResponse(404, 'not_found');
    await renderDiscover(createApi().on('GET', '/geo/nearest-city', notFound));

    expect(await screen.findByText('Near you · within 50 km')).toBeOnTheScreen();
  });

  test('stays on a chosen city although the position is known', async () => {
    const { setOnline } = await renderDiscover(createApi());
    await pressControl(/Change where to look/);
    fireEvent.changeText(screen.getByLabelText('City'), 'milano');
    await pressControl(/Milan/);

    await act(async () => setOnline(false));
    await act(async () => setOnline(true));

    expect(await screen.findByText('Milan · within 50 km')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  test('follow the filter sheet', async () => {
    const api = createApi();
    await renderDiscover(api);

    await pressControl('Filters');
    await pressControl('Beach 3v3', 'checkbox');
    await pressControl(/^Age category/);
    await pressControl('U18', 'radio');
    await pressControl('Without', 'radio');
    await pressControl(/Open spots/, 'switch');
    await pressControl('Show tournaments');
    await waitFor(() => expect(api.getRequests('GET', '/tournaments')).toHaveLength(2));

    await screen.findByText(TOURNAMENT_NAME);
    expect(getLastSearch(api)).toMatchObject({
      discipline: 'beach3',
      ageCategory: 'u18',
      hasWomenQuota: 'false',
      hasOpenSpots: 'true',
    });
  });

  test('offer to clear the filters that emptied them', async () => {
    const api = createApi().on('GET', '/tournaments', ({ query }) => ({
      tournaments: query.discipline ? [] : [buildTournamentSummary()],
    }));
    await renderDiscover(api);

    await pressControl('Indoor', 'checkbox');
    await pressControl('Clear the filters');

    expect(await screen.findByText(TOURNAMENT_NAME)).toBeOnTheScreen();
  });

  test('stay under a banner when the connection drops', async () => {
    const { setOnline } = await renderDiscover(createApi());
    await screen.findByText(TOURNAMENT_NAME);

    act(() => setOnline(false));

    expect(screen.getByText(/Showing what was last saved/)).toBeOnTheScreen();
    expect(screen.getByText(TOURNAMENT_NAME)).toBeOnTheScreen();
  });

  test.each([
    ['2020-06-15', 'Live'],
    ['2099-06-15', 'Enrolment closed'],
  ])('label a scheduled tournament that starts on %s as %s', async (startDate, expected) => {
    await renderDiscover(createApi([buildTournamentSummary({ status: 'running', startDate })]));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/spots left/)).toBeNull();
  });
});

describe('the map', () => {
  test('loads later pages, and previews every tournament of a venue from one marker', async () => {
    const api = createApi().on('GET', '/tournaments', ({ query }) =>
      query.cursor
        ? { tournaments: [buildTournamentSummary({ id: 'tournament-2', name: 'Autumn Cup' })] }
        : { tournaments: [buildTournamentSummary()], nextCursor: 'page-2' },
    );
    const { getPathname } = await renderDiscover(api);

    await pressControl('Map', 'tab');
    await pressControl('2 tournaments at Bagno 26');
    await pressControl(/Autumn Cup/);

    await waitFor(() => expect(getPathname()).toBe('/tournaments/tournament-2'));
  });

  test('is not offered on a device without a map provider', async () => {
    const map = { ...createFakeAdapters().map, isAvailable: false };
    await renderScreen(DiscoverScreen, { api: createApi(), adapters: { map } });

    await screen.findByText(TOURNAMENT_NAME);

    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });
});
