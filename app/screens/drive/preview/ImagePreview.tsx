import { useMemo, useState } from "react"
import { StyleSheet } from "react-native"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"

import { Card, ErrorState, Spinner } from "@/components"
import { type DriveFile, getApiUrl, getRequestHeaders } from "@/services/api"

import { PinchZoom } from "./PinchZoom"

const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 3

export function ImagePreview({ file }: { file: DriveFile }) {
  const { t } = useTranslation()
  const [aspectRatio, setAspectRatio] = useState<number>()
  const [hasFailed, setHasFailed] = useState(false)
  const source = useMemo(
    () => ({ uri: getApiUrl(`/files/${file.id}/content`), headers: getRequestHeaders() }),
    [file.id],
  )

  if (hasFailed) {
    return (
      <ErrorState message={t("drive.preview.imageFailed")} onRetry={() => setHasFailed(false)} />
    )
  }
  return (
    <Card hasPadding={false} style={[styles.frame, { aspectRatio: aspectRatio ?? 4 / 3 }]}>
      {!aspectRatio && <Spinner />}
      <PinchZoom>
        <Image
          source={source}
          accessible
          accessibilityLabel={file.name}
          contentFit="contain"
          onLoad={({ source: { width, height } }) =>
            setAspectRatio(Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height)))
          }
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </PinchZoom>
    </Card>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
})
