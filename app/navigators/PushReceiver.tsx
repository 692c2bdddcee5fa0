import { useCallback, useEffect, useState } from "react"
import { StackActions } from "@react-navigation/native"
import { shallowEqual } from "react-redux"

import { useForegroundEffect } from "@/hooks/useForegroundEffect"
import { useIsOnline } from "@/hooks/useIsOnline"
import { api } from "@/services/api"
import { type Push, useDevice } from "@/services/device"
import { useAppDispatch } from "@/store/hooks"
import { syncPushRegistration } from "@/store/pushThunks"

import { navigationRef } from "./navigationRef"
import { PushBanner } from "./PushBanner"
import type { StackRoutes } from "./routes"

function pushUnlessCurrent<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) {
  const currentRoute = navigationRef.getCurrentRoute()
  if (currentRoute?.name === name && shallowEqual(currentRoute.params, params)) return
  navigationRef.dispatch(StackActions.push(name, params))
}

function openPushTarget({ data: { orderId, consultationId } }: Push) {
  if (typeof orderId === "string") pushUnlessCurrent("OrderDetail", { orderId })
  else if (typeof consultationId === "string")
    pushUnlessCurrent("ConsultThread", { consultationId })
}

/** Names only the pushed record and its list, so that the other records stay cached. */
function listChangedTags({ data: { orderId, consultationId } }: Push) {
  const type = orderId ? "Orders" : "Consultations"
  return ["LIST", String(orderId ?? consultationId)].map((id) => ({ type, id }) as const)
}

/** Keeps the push token registered. A push refreshes the data, and a tap opens its record. */
export function PushReceiver() {
  const { notifications } = useDevice()
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const [foregroundPush, setForegroundPush] = useState<Push | null>(null)
  const dismissBanner = useCallback(() => setForegroundPush(null), [])

  useForegroundEffect(
    useCallback(() => {
      if (isOnline) void dispatch(syncPushRegistration())
    }, [dispatch, isOnline]),
  )

  useEffect(() => notifications.addTapListener(openPushTarget), [notifications])

  useEffect(
    () =>
      notifications.addReceiveListener((push) => {
        dispatch(api.util.invalidateTags(listChangedTags(push)))
        setForegroundPush(push)
      }),
    [dispatch, notifications],
  )

  if (!foregroundPush) return null
  return (
    <PushBanner
      push={foregroundPush}
      onDismiss={dismissBanner}
      onPress={() => {
        dismissBanner()
        openPushTarget(foregroundPush)
      }}
    />
  )
}
