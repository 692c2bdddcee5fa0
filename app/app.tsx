import { useEffect, useState } from "react"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import type { InitialState } from "@react-navigation/native"
import { ErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { Provider } from "react-redux"

import { NavigationRoot } from "./navigators/NavigationRoot"
import { CrashScreen } from "./screens/CrashScreen"
import { api } from "./services/api"
import { DeviceContext, type DeviceServices } from "./services/device"
import type { AppStore } from "./store"
import { useAppDispatch, useAppSelector } from "./store/hooks"
import { selectPreferences } from "./store/preferences"
import { startStore } from "./store/startStore"
import { fontAssets, ThemeProvider } from "./theme"

void SplashScreen.preventAutoHideAsync()

interface AppProps {
  device: DeviceServices
  store: AppStore
  initialNavigationState?: InitialState
}

/** Keeps the splash screen up until the fonts and the persisted state are loaded. */
export function App({ device, store, initialNavigationState }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const [isStoreStarted, setIsStoreStarted] = useState(false)
  const isReady = isStoreStarted && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    const startup = startStore(store).finally(() => setIsStoreStarted(true))
    return () => void startup.then((stopStore) => stopStore())
  }, [store])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <DeviceContext value={device}>
              <ThemedApp initialNavigationState={initialNavigationState} />
            </DeviceContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function ThemedApp({ initialNavigationState }: Pick<AppProps, "initialNavigationState">) {
  const dispatch = useAppDispatch()
  const { theme } = useAppSelector(selectPreferences)

  // A cached response may have caused the render error, and would cause it again.
  const clearCache = () => dispatch(api.util.resetApiState())

  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={clearCache}>
        <NavigationRoot initialState={initialNavigationState} />
      </ErrorBoundary>
    </ThemeProvider>
  )
}
