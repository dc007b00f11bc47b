import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createUser } from '../../../server/test/support/factories';
import { createAppServer } from '../support/createAppServer';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it.each([
  ['Light', 'dark'],
  ['Dark', 'light'],
])('the %s theme has %s status bar icons', async (themeName, expectedStyle) => {
  const server = await createAppServer();
  await renderApp(server, { user: await createUser(server, 'mia'), url: '/profile' });

  await pressControl('tab', themeName);

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});
