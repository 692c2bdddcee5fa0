import type { FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"

import { Column, ErrorState, Screen } from "@/components"

/** The error boundary's fallback. Retry mounts the app again at its first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()

  return (
    <Screen>
      <Column isFlexible justify="center">
        <ErrorState
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          onRetry={() => resetErrorBoundary()}
        />
      </Column>
    </Screen>
  )
}
