import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { renderApp } from '@/testing/renderApp';
import { createStoredValues } from '@/services/storedValues';
import { LAST_SEARCH } from './useMapCamera';

jest.mock('expo/dom/internal', () => ({
  WebView: (props) => jest.requireActual('react').createElement('WebView', { ...props, testID: 'web-view' }),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 13.7, longitude: 100.5 } })),
}));

const VENUE = {
  id: 'gym',
  name: 'Harbour Gym',
  lat: 35,
  lng: 139,
  address: '',
  indoor: true,
  courtsCount: 3,
};
const AREA = { south: 35, north: 35, west: 139, east: 139 };
const ANSWERS = {
  '/api/config': { tileUrl: null, tileAttribution: '© OpenStreetMap contributors' },
  '/api/venues': { venues: [VENUE], hasMore: false },
  '/api/venues/pins': [{ count: 1, area: AREA, venue: VENUE }],
  '/api/venues/gym': { ...VENUE, reviewCount: 0, averageRating: null, photoKeys: [], ownReview: null },
  '/api/venues/gym/reviews': { reviews: [], next: null },
};
const webView = () => screen.getByTestId('web-view').props;

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = async ({ url }) =>
    new Response(JSON.stringify(ANSWERS[new URL(url, 'http://localhost').pathname]));
});

test('the web view gets plain data and the app’s name, and a pin in it opens the venue’s sheet', async () => {
  await renderApp('/map');
  await waitFor(() => expect(webView().markers).toMatchObject([{ label: 'Harbour Gym', lat: 35, lng: 139 }]));
  const { markers, focus, colors, labels, dom } = webView();
  expect(JSON.parse(JSON.stringify({ markers, focus, colors, labels }))).toStrictEqual({
    markers,
    focus,
    colors,
    labels,
  });
  expect(dom.useExpoDOMWebView).toBe(false);
  expect(dom.applicationNameForUserAgent).toMatch(/^PickleballScoreboard\//);

  act(() => webView().onMarkerPress('gym'));
  expect(await screen.findByText('3 courts')).toBeTruthy();
  expect(await screen.findByTestId('no-reviews')).toBeTruthy();
});

test('location is asked for only on a press, and a refusal goes to the last search', async () => {
  const lastSearch = { south: 1, north: 2, west: 3, east: 4 };
  await renderApp('/map');
  await waitFor(() => expect(webView().focus.area).toEqual(AREA));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await createStoredValues().write(LAST_SEARCH, lastSearch);
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  fireEvent.press(screen.getByTestId('my-location'));
  await screen.findByText(/shows your last search/);
  expect(webView().focus.area).toEqual(lastSearch);

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  fireEvent.press(screen.getByTestId('my-location'));
  await waitFor(() => expect(webView().userSpot).toEqual({ lat: 13.7, lng: 100.5 }));
  expect(webView().focus.area).toMatchObject({ south: 13.7, west: 100.5 });
});

test('a web view that never calls back is reported, and can be tried again', async () => {
  await renderApp('/map');
  await screen.findByTestId('web-view');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.getByText('The map could not be shown')).toBeTruthy();

  fireEvent.press(screen.getByTestId('retry-map'));
  await screen.findByTestId('web-view');
  act(() => webView().onReady());
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.queryByTestId('retry-map')).toBeNull();
  expect(webView().markers).toHaveLength(1);
});
