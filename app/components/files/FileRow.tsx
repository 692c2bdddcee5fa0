import type { ComponentProps } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import type { DriveFile } from "@/services/api"
import { formatDay } from "@/utils/formatDate"
import { formatBytes } from "@/utils/formatNumber"

import { FileCategoryChip } from "./FileCategoryChip"
import { FileCategoryIcon } from "./FileCategoryIcon"
import { Text } from "../base/Text"
import { ListRow } from "../layout/ListRow"

type FileRowProps = { file: DriveFile } & Omit<ComponentProps<typeof ListRow>, "title">

export function FileRow({ file, ...rowProps }: FileRowProps) {
  const { t } = useTranslation()
  const details = `${formatBytes(file.sizeBytes)} · ${formatDay(file.createdAt)}`

  return (
    <ListRow
      title={file.name}
      accessibilityLabel={`${file.name}, ${t(`drive.categories.${file.category}`)}, ${details}`}
      leading={<FileCategoryIcon category={file.category} />}
      subtitle={
        <View style={styles.details}>
          <FileCategoryChip category={file.category} isCompact />
          <Text variant="small" color="muted">
            {details}
          </Text>
        </View>
      }
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
})
