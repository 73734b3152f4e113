import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { ServicesContext } from '@/services';
import { fromRoot } from '../../scripts/lib/paths';

export const routeFiles = readdirSync(fromRoot('src/app'), { recursive: true }).filter((file) =>
  file.endsWith('.tsx'),
);

const routes = Object.assign((file) => jest.requireActual(fromRoot('src/app', file)), {
  keys: () => routeFiles.map((file) => `./${file}`),
});

const quietServices = {
  connection: null,
  identity: { signIn: async () => false, signOut: async () => {} },
  payments: null,
  push: {
    requestPermission: async () => 'denied',
    getToken: async () => null,
    onMessage: () => () => {},
  },
};

/** Opens the whole app at a link, as iOS or Android would draw it, with no server. */
export async function openApp(link, { online = true, services = {} } = {}) {
  getNetworkStateAsync.mockResolvedValue({ isConnected: online });
  render(
    <ServicesContext value={{ ...quietServices, ...services }}>
      <ExpoRoot context={routes} location={link} />
    </ServicesContext>,
  );
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return userEvent.setup();
}
