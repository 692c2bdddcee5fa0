import { useTranslation } from "react-i18next"

import { Column, Skeleton } from "@/components"
import { radii } from "@/theme"

export function ThreadSkeleton() {
  const { t } = useTranslation()

  return (
    <Column accessible role="progressbar" aria-label={t("components.loading")} gap="md">
      <Column align="flex-end">
        <Skeleton width="70%" height={64} radius={radii.lg} />
      </Column>
      <Skeleton height={54} radius={radii.md} />
      <Skeleton width="55%" height={18} />
      <Skeleton height={14} />
      <Skeleton width="80%" height={14} />
    </Column>
  )
}
