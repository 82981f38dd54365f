import {
  BaseNavigationContainer,
  getStateFromPath,
  NavigationContainer,
} from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { createApp } from '../../apps/mobile/src/app/createApp.tsx';
import { openSocket } from '../../apps/mobile/src/services/socket.ts';
import { recordingNotifier } from '../ports/notifier.ts';
import { steeredHealth } from '../ports/steeredHealth.ts';
import { memoryStore } from '../support/memoryStore.ts';
import { sampleCode } from '../support/sampleClinic.js';

const serverUrl = process.env.SAMPLE_CLINIC_URL;

/** The whole app on React Native's own components, against the sample clinic. */
export function newPhone() {
  const store = memoryStore();
  let token;
  const App = createApp({
    serverUrl,
    openSocket,
    notifier: recordingNotifier(),
    healthStore: steeredHealth,
    files: { share: async () => {}, pick: async () => undefined, clear: async () => {} },
    vault: {
      open: async () => store,
      readToken: async () => token,
      writeToken: async next => void (token = next),
    },
  });

  /** Waits until every read has been answered and drawn. */
  const settle = () =>
    waitFor(() => {
      const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
      if (client.isFetching() + client.isMutating() > 0) throw new Error('Still loading.');
    });

  return {
    settle,
    launch: () => render(<App />, { unstable_validateStringsRenderedWithinText: true }),
    async signIn(email) {
      fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
      fireEvent.press(screen.getByLabelText('Send me a code'));
      const field = await screen.findByLabelText('Sign-in code');
      fireEvent.changeText(field, await sampleCode(serverUrl, email));
      await settle();
    },
    /** Opens the screen that has this address in a browser, with nothing left of the one before. */
    async open(address) {
      const { linking } = (await waitFor(() => screen.UNSAFE_getByType(NavigationContainer))).props;
      const { navigation } = await waitFor(
        () => screen.UNSAFE_root.find(({ props }) => props.navigation).props,
      );
      await act(async () => navigation.reset(getStateFromPath(`/app/${address}`, linking.config)));
      await settle();
    },
    read: async url =>
      (await fetch(serverUrl + url, { headers: { authorization: `Bearer ${token}` } })).json(),
  };
}
