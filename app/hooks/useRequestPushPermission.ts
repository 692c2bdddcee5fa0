import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectPreferences } from "@/store/preferences"
import { requestPushPermission } from "@/store/pushThunks"

/**
 * Returns a function to call after an order or a consultation is submitted, when the reason for
 * notifications is evident. It does nothing if the user turned notifications off in Settings.
 */
export function useRequestPushPermission(): () => void {
  const dispatch = useAppDispatch()
  const { areNotificationsEnabled } = useAppSelector(selectPreferences)
  return () => {
    if (areNotificationsEnabled) void dispatch(requestPushPermission())
  }
}
