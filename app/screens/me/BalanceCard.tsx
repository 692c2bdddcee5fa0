import ChevronRight from "lucide-react-native/icons/chevron-right"

import { BrandPanel, Column, Icon, Row, Text } from "@/components"
import { formatNumber } from "@/utils/formatNumber"

/** Reserves the caption's line until the prices have loaded. */
const NO_BREAK_SPACE = "\u00A0"

interface BalanceCardProps {
  label: string
  /** Undefined until it has loaded. */
  balance?: number
  caption?: string
  onPress?: () => void
}

export function BalanceCard({ label, balance, caption, onPress }: BalanceCardProps) {
  return (
    <BrandPanel onPress={onPress}>
      <Column gap="xxs">
        <Text variant="small" color="onBrandMuted">
          {label}
        </Text>
        <Text variant="display" color="onBrand">
          {balance === undefined ? "–" : formatNumber(balance)}
        </Text>
        <Row gap="xs">
          <Text variant={onPress ? "label" : "small"} color="onBrand">
            {caption ?? NO_BREAK_SPACE}
          </Text>
          {onPress && <Icon icon={ChevronRight} size={16} color="onBrand" />}
        </Row>
      </Column>
    </BrandPanel>
  )
}
