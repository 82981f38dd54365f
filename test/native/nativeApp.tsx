import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../apps/mobile/src/app/createApp.tsx';
import { openSocketTransport } from '../../apps/mobile/src/features/chat/service/chatTransport.ts';
import { recordingNotifier } from '../ports/notifier.ts';
import { steeredHealth } from '../ports/steeredHealth.ts';
import { memoryStore } from '../../apps/mobile/src/services/device/memoryStore.fixture.ts';
import { fetchSignInCode } from '../support/sampleClinic.js';

const serverUrl = globalThis.SAMPLE_CLINIC_URL;

function waitForQueries() {
  return waitFor(() => {
    const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
    if (client.isFetching() > 0) throw new Error('Queries are still fetching.');
  });
}

/** Charts render only after a layout event has given them a width. */
function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 358, height: 700 };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
}

/** The whole app on React Native's own components, against the sample clinic. */
export function createNativeApp() {
  const store = memoryStore();
  let token;
  const App = createApp({
    serverUrl,
    openChatTransport: openSocketTransport,
    notifier: recordingNotifier(),
    healthStore: steeredHealth,
    files: { share: async () => {}, pick: async () => undefined, clear: async () => {} },
    vault: {
      open: async () => store,
      readToken: async () => token,
      writeToken: async next => void (token = next),
    },
  });

  return {
    launch: () => render(<App />),

    async signIn(email) {
      fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
      fireEvent.press(screen.getByLabelText('Send me a code'));
      const field = await screen.findByLabelText('Sign-in code');
      fireEvent.changeText(field, await fetchSignInCode(serverUrl, email));
      await waitForQueries();
    },

    /** Resets the navigator to the screen that has this path in a browser. */
    async openPath(path) {
      const { linking } = (await waitFor(() => screen.UNSAFE_getByType(NavigationContainer))).props;
      const { navigation } = await waitFor(
        () => screen.UNSAFE_root.find(({ props }) => props.navigation).props,
      );
      await act(async () => navigation.reset(getStateFromPath(`/app/${path}`, linking.config)));
      await waitForQueries();
      fireLayoutEvents();
    },

    async getJson(url) {
      const response = await fetch(serverUrl + url, {
        headers: { authorization: `Bearer ${token}` },
      });
      return response.json();
    },
  };
}

/** Strings outside a Text element, which a browser renders and a phone throws on. */
export function findBareStrings(node = screen.toJSON()) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(child => findBareStrings(child));
  return /Text|TSpan/.test(node.type) ? [] : findBareStrings(node.children ?? []);
}
