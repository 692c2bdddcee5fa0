import { type ReactNode, useContext } from "react"
import { View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"

import { createStyles, type Tone, useWidthClass } from "@/theme"

import { Column } from "./Flex"
import { type RowPosition, RowPositionContext } from "./ListGroup"
import { Icon, type IconComponent } from "../base/Icon"
import { IconTile, type IconTileSize } from "../base/IconTile"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"

interface ListRowProps {
  title: string
  subtitle?: ReactNode
  icon?: IconComponent
  tone?: Tone
  iconSize?: IconTileSize
  leading?: ReactNode
  trailing?: ReactNode
  /** An `IconButton`, rendered as a sibling of the row's touch target so that both are focusable. */
  action?: ReactNode
  hasChevron?: boolean
  /** The row's position in its group. `ListGroup` supplies it for static rows. */
  position?: RowPosition
  onPress?: () => void
  onLongPress?: () => void
  isDisabled?: boolean
  isChecked?: boolean
  accessibilityLabel?: string
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, trailing, action, onPress, isChecked, isDisabled } = props
  const styles = useStyles()
  const groupPosition = useContext(RowPositionContext)
  const titleLineCount = useWidthClass() === "stacked" ? 4 : 2
  const isCheckbox = isChecked !== undefined
  const hasChevron = props.hasChevron ?? (!!onPress && !trailing && !action && !isCheckbox)
  const contentStyle = [
    styles.content,
    !!action && styles.beforeAction,
    isDisabled && styles.disabled,
  ]

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={props.tone} size={props.iconSize} /> : props.leading}
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
      {isCheckbox && (
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          size={22}
          color={isChecked ? "accent" : "muted"}
        />
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  )

  return (
    <View style={[styles.row, styles[props.position ?? groupPosition]]}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? "checkbox" : "button"}
          aria-checked={isChecked}
          aria-label={props.accessibilityLabel}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  )
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  only: { borderRadius: radii.md },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  // Padding replaces the border, because FlashList ignores a height difference of one point.
  middle: { borderTopWidth: 0, paddingTop: 1 },
  last: {
    borderTopWidth: 0,
    paddingTop: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
  },
  beforeAction: { paddingRight: sizes.touchTarget + spacing.xs },
  disabled: { opacity: 0.5 },
  action: { position: "absolute", right: spacing.xxs },
}))
