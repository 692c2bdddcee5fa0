import type { DimensionValue } from "react-native"
import { useTranslation } from "react-i18next"
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated"

import { radii, useTheme } from "@/theme"

import { useLoopProgress } from "../base/useLoopProgress"
import { Card } from "../layout/Card"
import { Column, Row } from "../layout/Flex"

const PULSE_DURATION_MS = 1400

interface SkeletonProps {
  width?: DimensionValue
  height: number
  radius?: number
}

export function Skeleton({ width = "100%", height, radius = radii.sm }: SkeletonProps) {
  const { colors } = useTheme()
  const progress = useLoopProgress(PULSE_DURATION_MS)
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.45, 1]),
  }))

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  )
}

interface SkeletonListProps {
  variant?: "rows" | "cards"
  count?: number
}

export function SkeletonList({ variant = "rows", count = 4 }: SkeletonListProps) {
  const { t } = useTranslation()
  const indexes = Array.from({ length: count }, (_, index) => index)

  return (
    <Column accessible aria-busy role="progressbar" aria-label={t("components.loading")}>
      {variant === "cards" ? (
        indexes.map((index) => (
          <Card key={index}>
            <Skeleton width="55%" height={18} />
            <Skeleton height={13} />
            <Skeleton width="70%" height={13} />
          </Card>
        ))
      ) : (
        <Card>
          <Column gap="xl">
            {indexes.map((index) => (
              <Row key={index} gap="md">
                <Skeleton width={40} height={40} />
                <Column isFlexible>
                  <Skeleton width="60%" height={15} />
                  <Skeleton width="40%" height={12} />
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
      )}
    </Column>
  )
}
