import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import axios from 'axios';

import { startApp } from '../src/startup';
import { REFRESH_DELAY_MS } from '../src/store/refresh';
import { signInWithToken } from '../src/store/session';
import { hideToast, useToastStore } from '../src/store/toast';
import { createFakeServices, type FakeServices } from './fakeServices';
import { fakeSockets } from './fakeSocket';
import { OwnerApiStub, type OwnerFixtures } from './ownerApiStub';

interface TestAppOptions extends OwnerFixtures {
  signedIn?: boolean;
  services?: FakeServices;
}

let stopApp: (() => void) | null = null;

afterEach(async () => {
  cleanup();
  stopApp?.();
  stopApp = null;
  fakeSockets.length = 0;
  hideToast();
  await AsyncStorage.clear();
});

/** Advances the fake clock and lets requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a store action, lets its requests and renders finish, and returns its result. */
export async function runAction<Result>(action: () => Result | Promise<Result>) {
  let result!: Promise<Result>;
  await act(async () => {
    result = Promise.resolve(action());
    await Promise.allSettled([result, jest.advanceTimersByTimeAsync(0)]);
  });
  return result;
}

/** Advances the clock past the socket's handshake and a scheduled refresh. */
export async function waitForRefresh() {
  await advanceTime(2 * REFRESH_DELAY_MS);
}

export function getToast() {
  return useToastStore.getState().toast;
}

/** Returns every key and value in AsyncStorage as one string. */
export async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

/** Starts the real stores on fake timers, with a stubbed API and fake services. */
export async function startTestApp(options: TestAppOptions = {}) {
  const { signedIn = true, services = createFakeServices(), ...fixtures } = options;
  const server = new OwnerApiStub(fixtures);
  jest.useFakeTimers();
  axios.defaults.adapter = server.adapter;
  services.network.subscribe((isConnected) => {
    server.isReachable = isConnected;
  });

  /** Discards the owner's in-memory state and starts again from what was persisted. */
  async function restartApp() {
    await runAction(() => {
      stopApp?.();
      stopApp = startApp(services);
    });
    await waitForRefresh();
  }

  async function signIn() {
    await runAction(() => signInWithToken('sign-in-token'));
    await waitForRefresh();
  }

  async function setConnected(isConnected: boolean) {
    await runAction(() => services.network.setConnected(isConnected));
    await waitForRefresh();
  }

  await restartApp();
  if (signedIn) {
    await signIn();
  }
  server.requests = [];
  return { server, services, restartApp, signIn, setConnected };
}
