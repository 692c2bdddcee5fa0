import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { useTranslation } from "react-i18next"

import type { Folder } from "@/services/api"

import { Text } from "../base/Text"
import { IconButton } from "../buttons/IconButton"
import { Column, Row } from "../layout/Flex"

interface FolderPathBarProps {
  /** The folders from the root to the current one. */
  path: Folder[]
  onChange: (path: Folder[]) => void
}

export function FolderPathBar({ path, onChange }: FolderPathBarProps) {
  const { t } = useTranslation()

  return (
    <Row gap="none">
      {path.length > 0 && (
        <IconButton
          icon={ChevronLeft}
          label={t("drive.move.up")}
          onPress={() => onChange(path.slice(0, -1))}
        />
      )}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="head">
          {[t("drive.title"), ...path.map((folder) => folder.name)].join(" › ")}
        </Text>
      </Column>
    </Row>
  )
}
