import { useState } from "react"
import { useDebounce } from "use-debounce"

const SEARCH_DEBOUNCE_MS = 200

/** Holds a search field's text. `query` is that text trimmed and debounced, or undefined if empty. */
export function useSearchQuery() {
  const [searchText, setSearchText] = useState("")
  const [query] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS)
  return { searchText, setSearchText, query }
}
