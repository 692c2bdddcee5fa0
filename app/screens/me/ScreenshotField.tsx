import { useState } from "react"
import { Image } from "expo-image"
import ImagePlus from "lucide-react-native/icons/image-plus"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { FieldFrame, IconButton, ListRow } from "@/components"
import { type PickedFile, useDevice } from "@/services/device"
import { createStyles } from "@/theme"
import { formatBytes } from "@/utils/formatNumber"

interface ScreenshotFieldProps {
  value: PickedFile | null
  onChange: (file: PickedFile | null) => void
  isDisabled: boolean
}

export function ScreenshotField({ value, onChange, isDisabled }: ScreenshotFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { files } = useDevice()
  const [error, setError] = useState<string>()

  async function pickScreenshot() {
    setError(undefined)
    try {
      onChange(await files.pickImage())
    } catch {
      setError(t("me.feedback.pickFailed"))
    }
  }

  return (
    <FieldFrame error={error} hint={t("me.feedback.screenshotHint")}>
      {value ? (
        <ListRow
          leading={<Image source={value.uri} cachePolicy="none" style={styles.thumbnail} />}
          title={value.name}
          subtitle={formatBytes(value.sizeBytes)}
          action={
            <IconButton
              icon={X}
              iconSize={18}
              color="muted"
              label={t("me.feedback.removeScreenshot")}
              isDisabled={isDisabled}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          icon={ImagePlus}
          title={t("me.feedback.addScreenshot")}
          isDisabled={isDisabled}
          onPress={pickScreenshot}
        />
      )}
    </FieldFrame>
  )
}

const useStyles = createStyles(({ colors, radii }) => ({
  thumbnail: {
    width: 48,
    height: 72,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
  },
}))
