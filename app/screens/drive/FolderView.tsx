import { type ReactNode, useState } from "react"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Upload from "lucide-react-native/icons/upload"
import { useTranslation } from "react-i18next"

import { EmptyState, FloatingButton, Screen, SearchField, useToast } from "@/components"
import { CategoryFilter } from "@/components/files"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { UploadList } from "@/containers/files/UploadList"
import { PagedList } from "@/containers/PagedList"
import { useAutoRefresh } from "@/hooks/useAutoRefresh"
import { useDeviceUpload } from "@/hooks/useDeviceUpload"
import { type DriveEntry, useDriveEntries } from "@/hooks/useDriveEntries"
import { useDriveFilter } from "@/hooks/useDriveFilter"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useAppSelector } from "@/store/hooks"
import { selectHasUploads } from "@/store/uploads"

import { type EntryAction, EntrySheets } from "./actions/EntrySheets"
import { EntryRow } from "./EntryRow"
import { StorageMeter } from "./StorageMeter"

interface FolderViewProps {
  header: ReactNode
  /** Absent for the root, which is the Drive tab. */
  folderId?: string
}

export function FolderView({ header, folderId }: FolderViewProps) {
  const { t } = useTranslation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const hasUploads = useAppSelector(selectHasUploads)
  const uploadFromDevice = useDeviceUpload(folderId)
  const filter = useDriveFilter()
  const { entries, query } = useDriveEntries({ ...filter, folderId })
  const [action, setAction] = useState<EntryAction | null>(null)
  const isRoot = folderId === undefined
  useAutoRefresh(query)

  async function uploadFiles() {
    const { length: count } = await uploadFromDevice()
    if (count > 0) showToast(t("drive.upload.finished", { count }))
  }

  return (
    <Screen
      isTab={isRoot}
      header={header}
      banner={<ConnectionBanner query={query} />}
      floatingAction={
        <FloatingButton
          icon={Upload}
          label={t("drive.upload.action")}
          isDisabled={!isOnline}
          onPress={() => void uploadFiles()}
        />
      }
    >
      <SearchField
        value={filter.searchText}
        onChangeText={filter.setSearchText}
        placeholder={t("drive.search")}
      />
      <CategoryFilter value={filter.category} onChange={filter.setCategory} />
      <PagedList<DriveEntry>
        query={query}
        items={entries}
        isFiltered={filter.isFiltered}
        hasFloatingButton
        header={
          (hasUploads || isRoot) && (
            <>
              {isRoot && <StorageMeter />}
              <UploadList />
            </>
          )
        }
        renderItem={(entry, position) => (
          <EntryRow
            entry={entry}
            position={position}
            onOpenMenu={() => setAction({ entry, sheet: "menu" })}
          />
        )}
        empty={
          <EmptyState
            icon={FolderOpen}
            title={t(isRoot ? "drive.empty.title" : "drive.empty.folderTitle")}
            message={t(isRoot ? "drive.empty.message" : "drive.empty.folderMessage")}
          />
        }
      />
      {action && <EntrySheets action={action} onChange={setAction} />}
    </Screen>
  )
}
