import type { FileCategory } from "@/services/api"

import { CATEGORY_APPEARANCE } from "./fileCategories"
import { IconTile } from "../base/IconTile"

export function FileCategoryIcon({ category }: { category: FileCategory }) {
  return <IconTile {...CATEGORY_APPEARANCE[category]} />
}
