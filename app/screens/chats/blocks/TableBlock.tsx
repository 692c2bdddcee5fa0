import { useMemo } from "react"

import { DataTable } from "@/components"
import type { TableContent } from "@/services/api"

const COLLAPSED_ROW_COUNT = 10

export function TableBlock({ title, columns, rows }: TableContent) {
  const tableColumns = useMemo(() => columns.map((label) => ({ label })), [columns])

  return (
    <DataTable
      title={title}
      columns={tableColumns}
      rows={rows}
      detailSeparator=" · "
      collapsedRowCount={COLLAPSED_ROW_COUNT}
    />
  )
}
