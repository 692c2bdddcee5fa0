import { useState } from "react"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"

import { Callout, Card, EmptyState, SegmentedControl, Text } from "@/components"
import type { DriveFile, FilePreview } from "@/services/api"

import { ImagePreview } from "./ImagePreview"
import { SequenceList } from "./SequenceList"
import { StructureSummary } from "./StructureSummary"
import { TablePreview } from "./TablePreview"
import { TextPreview } from "./TextPreview"
import { StructureViewer } from "../structure/StructureViewer"

const VIEW_NAMES = ["structure", "sequence", "table", "text"] as const
const REPLACEMENT_CHARACTER = "\uFFFD"

export function PreviewContent({ file, preview }: { file: DriveFile; preview: FilePreview }) {
  const { t } = useTranslation()
  const { kind, structure, sequences, table, text, problem, isTruncated } = preview
  const contentByView = { structure, sequence: sequences[0], table, text }
  const views = VIEW_NAMES.filter((name) => contentByView[name])
  const [view, setView] = useState(views[0] ?? "text")

  function getTruncationNote() {
    if (view === "sequence") return t("drive.preview.partialSequences", { count: sequences.length })
    if (view !== "table" || !table) return t("drive.preview.partial")
    return t("drive.preview.partialTable", {
      rowCount: table.rows.length,
      columnCount: table.columns.length,
    })
  }

  if (kind === "image") return <ImagePreview file={file} />
  if (kind === "none" && !problem) {
    return (
      <Card>
        <EmptyState
          icon={EyeOff}
          tone="muted"
          title={t("drive.preview.noneTitle")}
          message={t("drive.preview.noneMessage")}
        />
      </Card>
    )
  }

  return (
    <>
      {!!problem && (
        <Callout tone="warning" title={t("drive.preview.problemTitle")} message={problem} />
      )}
      {text?.includes(REPLACEMENT_CHARACTER) && (
        <Callout
          tone="warning"
          title={t("drive.preview.encodingTitle")}
          message={t("drive.preview.encodingMessage")}
        />
      )}
      {structure && <StructureViewer structure={structure} />}
      {views.length > 1 && (
        <SegmentedControl
          options={views.map((name) => ({ value: name, label: t(`drive.preview.views.${name}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {(view === "text" ? preview.isTextTruncated : isTruncated) && (
        <Text variant="small" color="muted">
          {getTruncationNote()}
        </Text>
      )}
      {view === "structure" && structure && <StructureSummary structure={structure} />}
      {view === "sequence" && <SequenceList sequences={sequences} />}
      {view === "table" && table && <TablePreview table={table} />}
      {view === "text" && !!text && (
        <TextPreview text={text} isWrapped={kind === "text" && file.category === "document"} />
      )}
    </>
  )
}
