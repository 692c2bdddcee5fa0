import { useEffect } from "react"

import { useGetAccountQuery, useUpdateAccountMutation } from "@/services/api"
import { useAppSelector } from "@/store/hooks"
import { selectLanguage } from "@/store/preferences"

import { useIsOnline } from "./useIsOnline"
import { useUser } from "./useUser"

/** Keeps the session's user current, and the language of e-mails and pushes that of the app. */
export function useAccountSync(): void {
  const accountLanguage = useUser()?.language
  const isOnline = useIsOnline()
  const language = useAppSelector(selectLanguage)
  const [updateAccount] = useUpdateAccountMutation()
  useGetAccountQuery(undefined, {
    skip: accountLanguage === undefined,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  })

  useEffect(() => {
    if (isOnline && accountLanguage !== undefined && accountLanguage !== language) {
      void updateAccount({ accountUpdate: { language } })
    }
  }, [accountLanguage, isOnline, language, updateAccount])
}
