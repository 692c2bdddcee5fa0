import { useState } from "react"
import { useDebounce } from "use-debounce"

import type { FileCategory } from "@/services/api"

const SEARCH_DELAY_MS = 200

/** Holds the state of the drive's search field and category filter. */
export function useDriveFilter() {
  const [searchText, setSearchText] = useState("")
  const [category, setCategory] = useState<FileCategory>()
  const [query] = useDebounce(searchText.trim() || undefined, SEARCH_DELAY_MS)

  return {
    searchText,
    setSearchText,
    category,
    setCategory,
    query,
    isFiltered: Boolean(query ?? category),
  }
}
