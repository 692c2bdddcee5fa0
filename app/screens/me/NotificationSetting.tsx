import { useCallback, useState } from "react"
import BellOff from "lucide-react-native/icons/bell-off"
import { useTranslation } from "react-i18next"

import { Card, ListRow, SwitchRow } from "@/components"
import { useForegroundEffect } from "@/hooks/useForegroundEffect"
import { type NotificationPermission, useDevice } from "@/services/device"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { preferencesChanged, selectPreferences } from "@/store/preferences"
import { requestPushPermission, syncPushRegistration } from "@/store/pushThunks"

export function NotificationSetting() {
  const { t } = useTranslation()
  const { notifications } = useDevice()
  const dispatch = useAppDispatch()
  const { areNotificationsEnabled } = useAppSelector(selectPreferences)
  const [permission, setPermission] = useState<NotificationPermission>("undetermined")
  const isOn = areNotificationsEnabled && permission === "granted"

  useForegroundEffect(
    useCallback(() => void notifications.getPermission().then(setPermission), [notifications]),
  )

  async function switchNotifications(isEnabled: boolean) {
    dispatch(preferencesChanged({ areNotificationsEnabled: isEnabled }))
    if (isEnabled) setPermission(await dispatch(requestPushPermission()))
    else await dispatch(syncPushRegistration())
  }

  if (permission === "denied") {
    return (
      <ListRow
        icon={BellOff}
        tone="warning"
        title={t("me.settings.openSystemSettings")}
        subtitle={t("me.settings.blocked")}
        onPress={() => void notifications.openSystemSettings()}
      />
    )
  }
  return (
    <Card>
      <SwitchRow
        label={t("me.settings.updates")}
        description={t(isOn ? "me.settings.updatesOn" : "me.settings.updatesOff")}
        value={isOn}
        onChange={switchNotifications}
      />
    </Card>
  )
}
