import { useEffect, useEffectEvent, useMemo } from "react"
import { addListener, isAnyOf } from "@reduxjs/toolkit"

import {
  type DriveFile,
  type FileCategory,
  type Folder,
  useFilePagesInfiniteQuery,
  useFolderPagesInfiniteQuery,
} from "@/services/api"
import { driveApi } from "@/services/api/driveApi"
import { useAppDispatch } from "@/store/hooks"
import { uploadRemoved } from "@/store/uploads"

import { useOfflineFileSearch } from "./useOfflineFileSearch"
import { usePagedItems } from "./usePagedItems"

export type DriveEntry = DriveFile | Folder

export type DriveFilter = { folderId?: string; query?: string; category?: FileCategory }

const isDriveChange = isAnyOf(
  uploadRemoved,
  driveApi.endpoints.updateFile.matchFulfilled,
  driveApi.endpoints.deleteFile.matchFulfilled,
  driveApi.endpoints.createFolder.matchFulfilled,
  driveApi.endpoints.updateFolder.matchFulfilled,
  driveApi.endpoints.deleteFolder.matchFulfilled,
)

export function isFolder(entry: DriveEntry): entry is Folder {
  return "parentId" in entry
}

/**
 * Lists folders and then files as one paged query. A search covers all folders, and so does a
 * category filter in the root.
 */
export function useDriveEntries({ folderId, query, category }: DriveFilter) {
  const dispatch = useAppDispatch()
  const parentId = query ? undefined : folderId
  const filesQuery = useFilePagesInfiniteQuery({ folderId: parentId, query, category })
  const foldersQuery = useFolderPagesInfiniteQuery({ parentId, query })
  const offlineMatches = useOfflineFileSearch({ folderId: parentId, query, category })
  const files = usePagedItems(filesQuery) ?? offlineMatches
  const folders = usePagedItems(foldersQuery)
  const hasMoreFolders = !category && foldersQuery.hasNextPage

  const entries = useMemo<DriveEntry[] | undefined>(() => {
    if (category) return files
    if (hasMoreFolders) return folders
    // The list is empty only when both results are known.
    if (!files || (files.length === 0 && !folders)) return undefined
    return [...(folders ?? []), ...files]
  }, [category, files, folders, hasMoreFolders])

  const refetch = () => Promise.all([filesQuery.refetch(), foldersQuery.refetch()])
  const handleDriveChange = useEffectEvent(async () => {
    // A refetch joins a request in flight, whose result may predate the change.
    if (filesQuery.isFetching || foldersQuery.isFetching) await refetch()
    await refetch()
  })
  useEffect(
    () => dispatch(addListener({ matcher: isDriveChange, effect: () => handleDriveChange() })),
    [dispatch],
  )

  const leadingQuery = hasMoreFolders || foldersQuery.isError ? foldersQuery : filesQuery
  return { entries, query: { ...leadingQuery, refetch } }
}
