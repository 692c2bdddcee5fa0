import { View } from "react-native"
import UserRound from "lucide-react-native/icons/user-round"

import { Icon, Text } from "@/components"
import { createStyles } from "@/theme"

import { getInitials } from "./getInitials"

export function Avatar({ name, size = 56 }: { name: string; size?: number }) {
  const styles = useStyles()
  const initials = getInitials(name)

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <Text
          color="accent"
          weight="semiBold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color="accent" />
      )}
    </View>
  )
}

const useStyles = createStyles(({ tones, radii }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.accent.soft,
  },
}))
