import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { useTranslation } from "react-i18next"

import { spacing } from "@/theme"

import { Column, Row } from "./Flex"
import { BarFontScale } from "../base/fontScale"
import { Text } from "../base/Text"
import { IconButton } from "../buttons/IconButton"

interface HeaderProps {
  title: string
  trailing?: ReactNode
}

export function TabHeader({ title, trailing }: HeaderProps) {
  return (
    <BarFontScale>
      <Row style={styles.tabHeader}>
        <Text role="heading" variant="tabTitle" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
    </BarFontScale>
  )
}

export function StackHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: HeaderProps & { subtitle?: string; onBack: () => void }) {
  const { t } = useTranslation()

  return (
    <BarFontScale>
      <Row gap="none" style={styles.stackHeader}>
        <IconButton
          icon={ChevronLeft}
          iconSize={26}
          label={t("components.back")}
          onPress={onBack}
        />
        <Column gap="none" isFlexible style={styles.stackTitles}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
    </BarFontScale>
  )
}

export function SectionHeader({ title, trailing }: HeaderProps) {
  return (
    <Row>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  stackHeader: {
    minHeight: 60,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackTitles: { marginRight: spacing.sm },
  title: { flex: 1 },
})
