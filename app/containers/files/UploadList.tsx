import { StyleSheet } from "react-native"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import {
  AccessoryRow,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { type PendingUpload, selectUploads, type UploadFailure } from "@/store/uploads"
import { cancelUpload, resumeUpload } from "@/store/uploadThunks"
import { spacing } from "@/theme"
import { formatBytes } from "@/utils/formatNumber"

export function UploadList() {
  return useAppSelector(selectUploads).map((upload) => (
    <UploadCard key={upload.id} upload={upload} />
  ))
}

function UploadCard({ upload }: { upload: PendingUpload }) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { file, sentBytes, failure } = upload
  const progressText = t("drive.upload.progress", {
    sent: formatBytes(sentBytes),
    total: formatBytes(file.sizeBytes),
  })

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={CloudUpload} tone={failure ? "danger" : "accent"} />
        <Column gap="xs" isFlexible>
          <AccessoryRow
            accessory={
              <Text variant="small" color="muted">
                {upload.uploadId ? progressText : formatBytes(file.sizeBytes)}
              </Text>
            }
          >
            <Text variant="label" numberOfLines={1}>
              {file.name}
            </Text>
          </AccessoryRow>
          {failure ? (
            <FailureDetails upload={upload} failure={failure} />
          ) : (
            <ProgressBar
              fraction={sentBytes / Math.max(1, file.sizeBytes)}
              label={t("drive.upload.progressLabel", { name: file.name })}
            />
          )}
        </Column>
        <IconButton
          icon={X}
          iconSize={20}
          color="muted"
          label={t("drive.upload.cancel", { name: file.name })}
          onPress={() => void dispatch(cancelUpload(upload))}
          style={styles.cancelButton}
        />
      </Row>
    </Card>
  )
}

function FailureDetails({ upload, failure }: { upload: PendingUpload; failure: UploadFailure }) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const isRefused = failure.kind === "refused"
  const canRetry = isRefused
    ? failure.error.code !== "file_too_large"
    : failure.kind === "interrupted"

  return (
    <Row justify="space-between" isWrapping>
      <Text role="alert" variant="small" color="danger">
        {isRefused ? failure.error.message : t(`drive.upload.${failure.kind}`)}
      </Text>
      {canRetry && (
        <Button
          variant="secondary"
          size="small"
          label={upload.sentBytes > 0 ? t("drive.upload.resume") : t("common.retry")}
          isDisabled={!isOnline}
          onPress={() => void dispatch(resumeUpload(upload.id))}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  cancelButton: { marginHorizontal: -spacing.md, marginVertical: -spacing.xxs },
})
