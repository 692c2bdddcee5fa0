import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Column, EmptyState, type RowPosition, SearchField, Text } from "@/components"
import { CategoryFilter, FileRow, FolderPathBar, FolderRow } from "@/components/files"
import { type DriveEntry, isFolder, useDriveEntries } from "@/hooks/useDriveEntries"
import { useDriveFilter } from "@/hooks/useDriveFilter"
import type { DriveFile, Folder } from "@/services/api"
import { useAppSelector } from "@/store/hooks"
import { selectHasUploads } from "@/store/uploads"
import { spacing } from "@/theme"

import { SheetList } from "./SheetList"
import { UploadList } from "./UploadList"

interface FileBrowserProps {
  /** Shown above the first row, and scrolls with the list. */
  note?: string
  path: Folder[]
  onPathChange: (path: Folder[]) => void
  getRowState: (file: DriveFile) => { isChecked?: boolean; isDisabled: boolean }
  onFilePress: (file: DriveFile) => void
}

/** The search field, category filter and list of the drive file picker. */
export function FileBrowser({
  note,
  path,
  onPathChange,
  getRowState,
  onFilePress,
}: FileBrowserProps) {
  const { t } = useTranslation()
  const filter = useDriveFilter()
  const hasUploads = useAppSelector(selectHasUploads)
  const { entries, query } = useDriveEntries({ ...filter, folderId: path.at(-1)?.id })

  function openFolder(folder: Folder) {
    onPathChange(filter.query ? [folder] : [...path, folder])
    filter.setSearchText("")
  }

  function renderEntry(entry: DriveEntry, position: RowPosition) {
    return isFolder(entry) ? (
      <FolderRow folder={entry} position={position} onPress={() => openFolder(entry)} />
    ) : (
      <FileRow
        file={entry}
        position={position}
        hasChevron={false}
        onPress={() => onFilePress(entry)}
        {...getRowState(entry)}
      />
    )
  }

  return (
    <>
      <SearchField
        value={filter.searchText}
        onChangeText={filter.setSearchText}
        placeholder={t("drive.search")}
      />
      <CategoryFilter value={filter.category} onChange={filter.setCategory} />
      {path.length > 0 && <FolderPathBar path={path} onChange={onPathChange} />}
      <SheetList
        query={query}
        items={entries}
        renderItem={renderEntry}
        header={
          note || hasUploads ? (
            <Column style={styles.header}>
              {!!note && (
                <Text variant="small" color="muted">
                  {note}
                </Text>
              )}
              <UploadList />
            </Column>
          ) : null
        }
        empty={
          filter.isFiltered ? (
            <EmptyState
              title={t("common.list.noResultsTitle")}
              message={t("common.list.noResultsMessage")}
            />
          ) : (
            <EmptyState
              title={t("drive.picker.emptyTitle")}
              message={t("drive.picker.emptyMessage")}
            />
          )
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
})
