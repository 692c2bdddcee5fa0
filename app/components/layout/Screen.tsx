import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react"
import { RefreshControl, type ScrollView, View } from "react-native"
import { StatusBar } from "expo-status-bar"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles, spacing, useTheme } from "@/theme"

interface ScreenProps {
  children: ReactNode
  header?: ReactNode
  banner?: ReactNode
  /** A bar at the bottom edge that stays above the keyboard. */
  footer?: ReactNode
  floatingAction?: ReactNode
  /** When false, `children` fill the height, as a virtualized list requires. */
  isScrollable?: boolean
  /** The tab bar covers the bottom safe area, so a tab screen omits that inset. */
  isTab?: boolean
  isRefreshing?: boolean
  onRefresh?: () => void
  scrollRef?: Ref<ScrollView | null>
}

export function Screen({
  children,
  header,
  banner,
  footer,
  floatingAction,
  isScrollable = false,
  isTab = false,
  isRefreshing = false,
  onRefresh,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles()
  const { isDark } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scrollViewRef.current)

  const bottomInset = isTab ? 0 : insets.bottom
  const contentBottomInset = footer ? 0 : bottomInset
  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  ) : null

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      {header}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isScrollable && !isTab}
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={styles.body}>
          {banner}
          <View style={styles.viewport}>
            {isScrollable ? (
              <KeyboardAwareScrollView
                ref={scrollViewRef}
                bottomOffset={(footer ? footerHeight - bottomInset : 0) + spacing.xxl}
                keyboardShouldPersistTaps="handled"
                refreshControl={
                  onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
                }
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: contentBottomInset + spacing.xl },
                ]}
              >
                {children}
              </KeyboardAwareScrollView>
            ) : (
              <View style={[styles.content, styles.fill, { paddingBottom: contentBottomInset }]}>
                {children}
              </View>
            )}
          </View>
        </View>
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: bottomInset }}>
          {footerBar}
        </KeyboardStickyView>
      </KeyboardAvoidingView>
      {floatingAction && (
        <View style={[styles.floatingLayer, { bottom: footer ? footerHeight : bottomInset }]}>
          {floatingAction}
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  viewport: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  floatingLayer: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
}))
