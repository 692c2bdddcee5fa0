import { useState } from "react"
import { type InitialState, NavigationContainer } from "@react-navigation/native"

import { OverlayProvider } from "@/components"
import { useAccountSync } from "@/hooks/useAccountSync"
import { useAppSelector } from "@/store/hooks"
import { selectAccessLevel } from "@/store/session"
import { useNavigationTheme } from "@/theme"

import { navigationRef } from "./navigationRef"
import { PushReceiver } from "./PushReceiver"
import { RootNavigator } from "./RootNavigator"

export function NavigationRoot({ initialState }: { initialState?: InitialState }) {
  const theme = useNavigationTheme()
  const accessLevel = useAppSelector(selectAccessLevel)
  const [isReady, setIsReady] = useState(false)
  useAccountSync()

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <OverlayProvider>
        <RootNavigator accessLevel={accessLevel} />
      </OverlayProvider>
      {isReady && accessLevel === "researcher" && <PushReceiver />}
    </NavigationContainer>
  )
}
