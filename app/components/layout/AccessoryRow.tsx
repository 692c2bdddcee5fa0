import type { ReactNode } from "react"

import { useWidthClass } from "@/theme"

import { Column, Row } from "./Flex"

interface AccessoryRowProps {
  children: ReactNode
  accessory: ReactNode
  isFlexible?: boolean
}

/** Shows `accessory` after `children`, or below them when the width class is `stacked`. */
export function AccessoryRow({ children, accessory, isFlexible }: AccessoryRowProps) {
  const isStacked = useWidthClass() === "stacked"

  return (
    <Row isFlexible={isFlexible}>
      <Column gap={isStacked ? "xs" : "none"} isFlexible>
        {children}
        {isStacked && accessory && <Row>{accessory}</Row>}
      </Column>
      {!isStacked && accessory}
    </Row>
  )
}
