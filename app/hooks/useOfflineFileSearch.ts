import { shallowEqual } from "react-redux"

import { api, type DriveFile, type ListFilesApiArg } from "@/services/api"
import type { RootState } from "@/store"
import { selectIsOnline } from "@/store/connectivity"
import { useAppSelector } from "@/store/hooks"

/** Returns each file of the cached folder lists once. */
function selectCachedFiles(state: RootState): DriveFile[] {
  const files = api.util
    .selectCachedArgsForQuery(state, "filePages")
    .filter(({ query, category }) => !query && !category)
    .flatMap((filter) => api.endpoints.filePages.select(filter)(state).data?.pages ?? [])
    .flatMap((page) => page.items)
  return [...new Map(files.map((file) => [file.id, file])).values()]
}

function matchesFilter(
  file: DriveFile,
  { folderId, category, query = "" }: ListFilesApiArg,
): boolean {
  const searchText = [file.name, ...file.tags].join(" ").toLowerCase()
  const terms = query.toLowerCase().split(/\s+/)
  return (
    (!folderId || file.folderId === folderId) &&
    (!category || file.category === category) &&
    terms.every((term) => searchText.includes(term))
  )
}

/** While offline, returns the cached files that match a search or category, if there are any. */
export function useOfflineFileSearch(filter: ListFilesApiArg): DriveFile[] | undefined {
  return useAppSelector((state) => {
    if (selectIsOnline(state) || (!filter.query && !filter.category)) return undefined
    const files = selectCachedFiles(state).filter((file) => matchesFilter(file, filter))
    return files.length > 0 ? files : undefined
  }, shallowEqual)
}
