import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import * as deferredScreens from '../../app/src/navigation/deferredScreens';
import * as entryScreens from '../../app/src/navigation/entryScreens';
import { linkingFor } from '../../app/src/navigation/linking';
import { routeTable } from '../../app/src/navigation/routeTable';
import { tabScreens } from '../../app/src/navigation/tabScreens';
import { queryClient } from '../../app/src/platform/queries';
import { audienceOf } from '../../app/src/platform/routes';
import { httpClient } from '../../dev/httpClient';
import { market, openApp, simulateLayout, waitForModalCount } from './support/app';
import { setDeviceLocation } from './support/maps';
import type { ScreenCase } from './support/screenCases';

const screenCases: ScreenCase[] = JSON.parse(process.env.SCREEN_CASES);

const routeNames = Object.keys({ ...routeTable, ...tabScreens });

function getScreenComponent(routeName: string) {
  const stackScreens = { ...entryScreens, ...deferredScreens };
  return tabScreens[routeName]?.component ?? stackScreens[`${routeName}Screen`];
}

function getRouteName({ path, session }: ScreenCase) {
  const { config } = linkingFor(audienceOf(session?.user));
  return findFocusedRoute(getStateFromPath(path, config)).name;
}

async function waitUntilLoaded() {
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}

/** Closes the dialog through `onRequestClose`, as Android's Back does. */
async function openAndCloseDialog(buttonPattern: string) {
  const name = new RegExp(buttonPattern);
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(button);
  await waitForModalCount(1);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitForModalCount(0);
}

test('the catalog has every screen and tab', () => {
  expect(new Set(screenCases.map(getRouteName))).toEqual(new Set(routeNames));
});

test.each(screenCases)('$title renders with its dialogs', async (screenCase) => {
  const { path, session, dialogButtonPatterns } = screenCase;
  setDeviceLocation({ permission: 'granted' });

  await openApp({ as: session && { ...httpClient(market.url, session.token), ...session }, path });
  await waitUntilLoaded();
  simulateLayout();
  for (const pattern of dialogButtonPatterns) await openAndCloseDialog(pattern);

  const component = getScreenComponent(getRouteName(screenCase));
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});
