import { Pressable, View } from "react-native"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"

import { BarFontScale, Text } from "@/components"
import { createStyles, useTheme } from "@/theme"

const ICON_SIZE = 22

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  const { colors } = useTheme()

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options
        const isSelected = index === state.index
        const color = isSelected ? colors.accent : colors.textMuted

        function selectTab() {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
          if (!isSelected) navigation.navigate(route.name)
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[styles.pill, pressed && styles.pressed, isSelected && styles.selected]}
                >
                  {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
                </View>
                <BarFontScale>
                  <Text variant="caption" color={isSelected ? "accent" : "muted"} numberOfLines={1}>
                    {title}
                  </Text>
                </BarFontScale>
              </>
            )}
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, tones, radii, spacing }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingVertical: spacing.sm },
  pill: {
    alignItems: "center",
    justifyContent: "center",
    width: 54,
    height: 28,
    overflow: "hidden",
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: tones.accent.soft },
}))
