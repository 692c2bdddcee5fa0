import { selectIsOnline } from "@/store/connectivity"
import { useAppSelector } from "@/store/hooks"

/** Returns false while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline)
}
