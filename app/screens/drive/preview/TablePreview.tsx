import { DataTable } from "@/components"
import type { TableContent } from "@/services/api"

import { ExpandableItems } from "./ExpandableItems"

const NUMBER_OR_EMPTY_PATTERN = /^([-+−]?[\d.,]+(e[-+]?\d+)?%?)?$/i

export function TablePreview({ table }: { table: TableContent }) {
  const columns = table.columns.map((label, index) => ({
    label,
    isNumeric: table.rows.every((row) => NUMBER_OR_EMPTY_PATTERN.test(row[index] ?? "")),
  }))

  return (
    <ExpandableItems items={table.rows} initialCount={10}>
      {(rows) => <DataTable columns={columns} rows={rows} />}
    </ExpandableItems>
  )
}
