import type { PropsWithChildren } from "react"
import { useWindowDimensions, View } from "react-native"
import { StatusBar } from "expo-status-bar"
import { useTranslation } from "react-i18next"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BrandPanel, Column, Logo, Text } from "@/components"
import { LanguageButton } from "@/containers/LanguageButton"
import { createStyles, sizes, spacing } from "@/theme"

/** The form's height at the default text size. The brand panel takes the rest of the window. */
const FORM_HEIGHT = 470
/** Keeps the tagline below the plate's green well. */
const MIN_HERO_HEIGHT = 236

export function SignInLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const heroSize = {
    minHeight: Math.max(height - FORM_HEIGHT - insets.bottom, MIN_HERO_HEIGHT),
    paddingTop: insets.top + spacing.xl,
  }

  return (
    <KeyboardAwareScrollView
      bounces={false}
      // Keeps the button below the focused field above the keyboard too.
      bottomOffset={2 * sizes.control}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <BrandPanel variant="hero" style={[styles.hero, heroSize]}>
        <View>
          <Logo size={52} isOnBrand />
        </View>
        <Text
          role="heading"
          allowFontScaling={false}
          variant="tabTitle"
          color="onBrand"
          style={styles.appName}
        >
          {t("auth.appName")}
        </Text>
        <Text color="onBrandMuted">{t("auth.tagline")}</Text>
      </BrandPanel>
      <Column gap="lg" style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
        {children}
        <View style={styles.language}>
          <LanguageButton />
        </View>
      </Column>
    </KeyboardAwareScrollView>
  )
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: { justifyContent: "flex-end", paddingBottom: radii.sheet + spacing.xl },
  appName: { marginTop: spacing.xs, fontSize: 38, lineHeight: 54 },
  form: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  language: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end" },
}))
