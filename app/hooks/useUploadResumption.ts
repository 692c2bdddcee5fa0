import { useCallback } from "react"

import { useAppDispatch } from "@/store/hooks"
import { resumeInterruptedUploads } from "@/store/uploadThunks"

import { useForegroundEffect } from "./useForegroundEffect"
import { useIsOnline } from "./useIsOnline"

/** Resumes uploads at start-up, on reconnection and when the app returns to the foreground. */
export function useUploadResumption(): void {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()

  useForegroundEffect(
    useCallback(() => {
      if (isOnline) void dispatch(resumeInterruptedUploads())
    }, [dispatch, isOnline]),
  )
}
