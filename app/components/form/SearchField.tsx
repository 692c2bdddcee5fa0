import { View } from "react-native"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { createStyles } from "@/theme"

import { TextInput } from "./TextInput"
import { Icon } from "../base/Icon"
import { IconButton } from "../buttons/IconButton"

const MAX_QUERY_LENGTH = 200

interface SearchFieldProps {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View style={styles.box}>
      <Icon icon={Search} size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          iconSize={18}
          color="muted"
          label={t("components.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
}))
