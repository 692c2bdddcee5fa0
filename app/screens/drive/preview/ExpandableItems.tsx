import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button, Column } from "@/components"

interface ExpandableItemsProps<Item> {
  items: Item[]
  initialCount: number
  children: (visibleItems: Item[]) => ReactNode
}

const EXPANSION_FACTOR = 5

/** Renders the first items, so that the screen opens fast and the metadata stays within reach. */
export function ExpandableItems<Item>({
  items,
  initialCount,
  children,
}: ExpandableItemsProps<Item>) {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(initialCount)

  return (
    <>
      {children(items.slice(0, visibleCount))}
      {visibleCount < items.length && (
        <Column align="center">
          <Button
            variant="secondary"
            size="small"
            label={t("drive.preview.showMore")}
            onPress={() => setVisibleCount(visibleCount * EXPANSION_FACTOR)}
          />
        </Column>
      )}
    </>
  )
}
