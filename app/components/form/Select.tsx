import { type ReactNode, useRef, useState } from "react"
import { Keyboard, useWindowDimensions, View } from "react-native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown"

import { createStyles, useTheme } from "@/theme"

import { FieldFrame } from "./FieldFrame"
import { SearchField } from "./SearchField"
import { type SelectOption, SelectOptionLabel, SelectOptionRow } from "./SelectOptionRow"
import { useFieldStyles } from "./useFieldStyles"
import { Icon } from "../base/Icon"
import { Text } from "../base/Text"
import { Touchable } from "../base/Touchable"

export interface SelectProps<Value extends string> {
  label: string
  options: readonly SelectOption<Value>[]
  value?: Value | null
  onChange: (value: Value) => void
  placeholder?: string
  isSearchable?: boolean
  renderOption?: (option: SelectOption<Value>) => ReactNode
  error?: string
  hint?: string
  isDisabled?: boolean
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  isSearchable,
  renderOption,
  error,
  hint,
  isDisabled,
}: SelectProps<Value>) {
  const { t } = useTranslation()
  const { colors, spacing } = useTheme()
  const { width: windowWidth } = useWindowDimensions()
  const styles = useStyles()
  const fieldStyles = useFieldStyles()
  const dropdownRef = useRef<IDropdownRef>(null)
  const [query, setQuery] = useState("")
  const selectedOption = options.find((option) => option.value === value)

  function openOptions() {
    Keyboard.dismiss()
    setQuery("")
    dropdownRef.current?.open()
  }

  function selectOption(option: SelectOption<Value>) {
    dropdownRef.current?.close()
    onChange(option.value)
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        {/* Dropdown's own trigger has no role and shows plain text, so it only anchors the list. */}
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          autoScroll={false}
          dropdownPosition="bottom"
          // Dropdown writes an index into each item, so it receives copies.
          data={options
            .filter((option) => matchesQuery(option, query))
            .map((option) => ({ ...option }))}
          labelField="label"
          valueField="value"
          placeholder=""
          search={isSearchable}
          onChange={selectOption}
          backgroundColor={colors.scrim}
          style={styles.anchor}
          containerStyle={[
            styles.list,
            { width: windowWidth - 2 * spacing.lg },
            isSearchable && styles.listAboveKeyboard,
          ]}
          renderRightIcon={() => null}
          renderInputSearch={() => (
            <View style={styles.search}>
              <Text variant="heading">{label}</Text>
              <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={t("components.search")}
              />
            </View>
          )}
          renderItem={(option: SelectOption<Value>) => (
            <SelectOptionRow
              option={option}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            >
              {renderOption?.(option)}
            </SelectOptionRow>
          )}
          flatListProps={{
            accessibilityLabel: t("components.options"),
            keyboardDismissMode: "on-drag",
            ListEmptyComponent: (
              <Text color="muted" align="center" style={styles.search}>
                {t("components.noMatches")}
              </Text>
            ),
          }}
        />
        <Touchable
          role="combobox"
          aria-label={label}
          aria-valuetext={selectedOption?.label}
          // VoiceOver treats Dropdown's modal as one element, so each option is also an action.
          accessibilityActions={options.map((option, index) => ({
            name: String(index),
            label: option.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(options[Number(nativeEvent.actionName)].value)
          }
          disabled={isDisabled}
          onPress={openOptions}
          style={[
            fieldStyles.box,
            !!error && fieldStyles.invalid,
            isDisabled && fieldStyles.disabled,
          ]}
        >
          <Text numberOfLines={2} color={selectedOption ? "text" : "muted"} style={styles.value}>
            {selectedOption ? (
              <SelectOptionLabel option={selectedOption} />
            ) : (
              (placeholder ?? t("components.choose"))
            )}
          </Text>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Touchable>
      </View>
    </FieldFrame>
  )
}

function matchesQuery(
  { label, detail, description }: SelectOption<string>,
  query: string,
): boolean {
  return [label, detail, description].join(" ").toLowerCase().includes(query.trim().toLowerCase())
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  anchor: { height: 0, overflow: "hidden" },
  value: { flex: 1 },
  list: {
    maxWidth: 420,
    maxHeight: 480,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  listAboveKeyboard: { marginTop: 64, marginBottom: "auto" },
  search: { gap: spacing.sm, padding: spacing.md },
}))
