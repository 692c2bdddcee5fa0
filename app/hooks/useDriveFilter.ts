import { useState } from "react"

import type { FileCategory } from "@/services/api"

import { useSearchQuery } from "./useSearchQuery"

/** Holds the state of the drive's search field and category filter. */
export function useDriveFilter() {
  const search = useSearchQuery()
  const [category, setCategory] = useState<FileCategory>()

  return { ...search, category, setCategory, isFiltered: Boolean(search.query ?? category) }
}
