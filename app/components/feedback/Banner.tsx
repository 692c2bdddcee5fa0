import { StyleSheet } from "react-native"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"

import { radii, sizes, spacing, type Tone, useTheme } from "@/theme"

import { Icon, type IconComponent } from "../base/Icon"
import { Text } from "../base/Text"
import type { ButtonAction } from "../buttons/Button"
import { LinkButton } from "../buttons/LinkButton"
import { AccessoryRow } from "../layout/AccessoryRow"
import { Row } from "../layout/Flex"

interface BannerProps {
  tone: Tone
  icon: IconComponent
  title: string
  detail?: string
  action?: ButtonAction
}

export function Banner({ tone, icon, title, detail, action }: BannerProps) {
  const { tones } = useTheme()

  return (
    <Row
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].soft }]}
    >
      <Icon icon={icon} size={17} color={tone} />
      <AccessoryRow isFlexible accessory={action && <LinkButton {...action} />}>
        <Row gap="none" isWrapping>
          <Text variant="label" color={tone === "accent" ? "text" : tone} style={styles.text}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="small" style={styles.text}>
              {detail}
            </Text>
          )}
        </Row>
      </AccessoryRow>
    </Row>
  )
}

export function OfflineBanner({ detail }: { detail?: string }) {
  const { t } = useTranslation()

  return <Banner tone="warning" icon={WifiOff} title={t("components.offline")} detail={detail} />
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1, marginRight: 6 },
})
