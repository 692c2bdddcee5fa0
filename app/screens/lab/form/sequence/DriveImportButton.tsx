import { useState } from "react"
import Folder from "lucide-react-native/icons/folder"
import { useTranslation } from "react-i18next"

import { Button, ListGroup, ListRow, Sheet } from "@/components"
import { formatSequenceLength } from "@/components/order"
import { DriveFilePickerSheet } from "@/containers/DriveFilePickerSheet"
import { useIsOnline } from "@/hooks/useIsOnline"

import type { SequenceImport } from "./useSequenceImport"

const EXCERPT_LENGTH = 12

export function DriveImportButton({ sequenceImport }: { sequenceImport: SequenceImport }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { isFetching, recordChoice, importFile, importRecord, dismissRecordChoice } = sequenceImport

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Folder}
        label={t("lab.sequence.fromDrive")}
        isLoading={isFetching}
        isDisabled={!isOnline}
        onPress={() => setIsPickerOpen(true)}
      />
      <DriveFilePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        maxCount={1}
        onConfirm={([file]) => importFile(file)}
      />
      <Sheet
        isOpen={recordChoice !== undefined}
        onClose={dismissRecordChoice}
        title={t("lab.sequence.chooseRecord")}
        subtitle={recordChoice?.file.name}
      >
        <ListGroup>
          {recordChoice?.records.map((record, index) => (
            <ListRow
              key={index}
              title={record.name || recordChoice.file.name}
              subtitle={`${formatSequenceLength(record.sequence.length, record.seqType)} · ${record.sequence.slice(0, EXCERPT_LENGTH)}…`}
              onPress={() => importRecord(recordChoice, record)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  )
}
