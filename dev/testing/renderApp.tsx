import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import type { InitialState } from "@react-navigation/native"
import { act, render, screen, waitFor } from "@testing-library/react-native"

import { App } from "@/app"
import { navigationRef } from "@/navigators/navigationRef"
import type { StackRoutes, TabRoutes } from "@/navigators/routes"
import { setAuthToken } from "@/services/api/client"

import { createTestStore, type StoreOptions } from "./createTestStore"

type InitialRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] }
}[keyof StackRoutes]

type NavigationOptions = {
  initialTab?: keyof TabRoutes
  /** A screen on top of the tabs or, for staff, of the queue. */
  initialRoute?: InitialRoute
}

/** The navigator drops the routes that the signed-in user does not have. */
function createNavigationState({
  initialTab = "Me",
  initialRoute,
}: NavigationOptions): InitialState {
  const tabs = { name: "Tabs", state: { routes: [{ name: initialTab }] } }
  return { routes: [tabs, { name: "StaffQueue" }, ...(initialRoute ? [initialRoute] : [])] }
}

/** Renders the whole app, with its real store and translations, over a fake API and device. */
export async function renderApp(options: StoreOptions & NavigationOptions = {}) {
  const { store, fakeApi, device } = await createTestStore(options)
  const hasDestination = options.initialTab ?? options.initialRoute
  const navigationState = hasDestination && createNavigationState(options)

  // Responses and timers update the app between a test's steps, as on a phone. This is React's
  // setting for such tests, which wait for results with `findBy` queries and `waitFor`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  render(<App device={device} store={store} initialNavigationState={navigationState} />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))

  async function setOnline(isOnline: boolean): Promise<void> {
    fakeApi.isReachable = isOnline
    const notifyListener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]
    await act(async () => notifyListener?.({ isConnected: isOnline } as NetInfoState))
  }

  /** Starts a new store from the persisted state, as after the app was closed. */
  async function restartApp(
    restartOptions: NavigationOptions & { isOnline?: boolean } = {},
  ): Promise<void> {
    await screen.unmountAsync()
    setAuthToken(null)
    await renderApp({ ...restartOptions, fakeApi, device, isSignedIn: false })
  }

  return { store, fakeApi, device, setOnline, restartApp }
}

/** Returns the name and parameters of the visible screen. */
export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute()
  return { name: route?.name, params: route?.params }
}
