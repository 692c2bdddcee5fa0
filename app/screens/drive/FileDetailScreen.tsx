import { useState } from "react"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileX from "lucide-react-native/icons/file-x"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"

import { Callout, EmptyState, IconButton, Row, Screen, Skeleton, StackHeader } from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { isNotFound } from "@/containers/queryState"
import { QueryPlaceholder, QueryView } from "@/containers/QueryView"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useUser } from "@/hooks/useUser"
import type { ScreenProps } from "@/navigators/routes"
import { driveApi } from "@/services/api/driveApi"
import { radii } from "@/theme"

import { type EntryAction, EntrySheets } from "./actions/EntrySheets"
import { useShareFile } from "./actions/useShareFile"
import { FileMetadata } from "./FileMetadata"
import { PreviewContent } from "./preview/PreviewContent"
import { UseInBar } from "./UseInBar"

export function FileDetailScreen({ route, navigation }: ScreenProps<"FileDetail">) {
  const { t } = useTranslation()
  const user = useUser()
  const isOnline = useIsOnline()
  const shareFile = useShareFile()
  const fileQuery = driveApi.useGetFileQuery({ id: route.params.fileId })
  const previewQuery = driveApi.useGetFilePreviewQuery({ id: route.params.fileId })
  const [action, setAction] = useState<EntryAction | null>(null)
  const file = isNotFound(fileQuery) ? undefined : fileQuery.currentData
  const skeleton = <Skeleton height={280} radius={radii.md} />

  if (!file) {
    return (
      <Screen
        header={<StackHeader title={t("drive.detail.title")} onBack={navigation.goBack} />}
        banner={<ConnectionBanner />}
      >
        {isNotFound(fileQuery) ? (
          <EmptyState
            icon={FileX}
            tone="muted"
            title={t("drive.detail.missingTitle")}
            message={t("drive.detail.missingMessage")}
          />
        ) : (
          <QueryPlaceholder query={fileQuery} skeleton={skeleton} />
        )}
      </Screen>
    )
  }

  const isEditable = user?.role === "researcher" && !file.isRetained
  const headerButtons = (
    <Row gap="none">
      <IconButton
        icon={Share}
        isAtRightEdge={!isEditable}
        label={t("drive.actions.share")}
        isDisabled={!isOnline}
        onPress={() => shareFile(file)}
      />
      {isEditable && (
        <IconButton
          icon={Ellipsis}
          isAtRightEdge
          label={t("drive.actions.more", { name: file.name })}
          onPress={() => setAction({ entry: file, sheet: "menu" })}
        />
      )}
    </Row>
  )

  return (
    <Screen
      isScrollable
      header={<StackHeader title={file.name} onBack={navigation.goBack} trailing={headerButtons} />}
      banner={<ConnectionBanner query={fileQuery} />}
      footer={isEditable && <UseInBar file={file} />}
    >
      {file.isRetained && (
        <Callout
          tone="accent"
          title={t("drive.detail.retainedTitle")}
          message={t("drive.detail.retainedMessage")}
        />
      )}
      <QueryView query={previewQuery} skeleton={skeleton}>
        {(preview) => <PreviewContent key={file.id + preview.kind} file={file} preview={preview} />}
      </QueryView>
      <FileMetadata file={file} structure={previewQuery.currentData?.structure} />
      {action && <EntrySheets action={action} onChange={setAction} onDeleted={navigation.goBack} />}
    </Screen>
  )
}
