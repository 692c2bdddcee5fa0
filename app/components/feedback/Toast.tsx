import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react"
import { AccessibilityInfo, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles, type Tone, TRANSITION_DURATION_MS } from "@/theme"

import { getToneIcon } from "./Callout"
import { Icon } from "../base/Icon"
import { Text } from "../base/Text"
import { LinkButton } from "../buttons/LinkButton"
import { Row } from "../layout/Flex"

interface ToastOptions {
  tone?: Tone
  action?: { label: string; onPress: () => void }
}

type ShowToast = (message: string, options?: ToastOptions) => void

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 6000

const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext)
  if (!showToast) throw new Error("useToast requires an OverlayProvider ancestor")
  return showToast
}

/** Shows one toast at a time at the top edge, where neither the keyboard nor a sheet covers it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [toast, setToast] = useState<(ToastOptions & { message: string; tone: Tone }) | null>(null)

  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({ message, tone: options?.tone ?? "success", action: options?.action })
    AccessibilityInfo.announceForAccessibility(message)
  }, [])

  useEffect(() => {
    if (!toast) return
    const isShort = toast.tone === "success" && !toast.action
    const timer = setTimeout(() => setToast(null), isShort ? SHORT_DURATION_MS : LONG_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  function runAction() {
    setToast(null)
    toast?.action?.onPress()
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top }]}>
          <Animated.View
            key={toast.message}
            role="status"
            pointerEvents="box-none"
            entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
            style={styles.toast}
          >
            <Row style={styles.content}>
              <Icon icon={getToneIcon(toast.tone)} color={toast.tone} />
              <Text variant="small" weight="medium" style={styles.content}>
                {toast.message}
              </Text>
            </Row>
            {toast.action && <LinkButton label={toast.action.label} onPress={runAction} />}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  layer: {
    position: "absolute",
    left: 0,
    right: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: { flexShrink: 1, pointerEvents: "none" },
}))
