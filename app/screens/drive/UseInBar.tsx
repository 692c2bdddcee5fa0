import { StyleSheet } from "react-native"
import { useNavigation } from "@react-navigation/native"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import { useTranslation } from "react-i18next"

import { Button, Row, Text } from "@/components"
import { convertToAttachment } from "@/components/files"
import type { DriveFile } from "@/services/api"
import { useWidthClass } from "@/theme"

export function UseInBar({ file }: { file: DriveFile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showsIcons = useWidthClass() === "regular"
  const attachment = convertToAttachment(file)

  return (
    <>
      <Text variant="caption" color="muted">
        {t("drive.detail.useIn")}
      </Text>
      <Row isWrapping>
        <Button
          icon={showsIcons ? MessageSquareText : undefined}
          label={t("drive.detail.chat")}
          accessibilityLabel={t("drive.detail.useInChat")}
          onPress={() => navigation.navigate("Chat", { attachment })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={showsIcons ? FlaskConical : undefined}
          label={t("drive.detail.order")}
          accessibilityLabel={t("drive.detail.useInOrder")}
          onPress={() =>
            navigation.navigate("OrderForm", { prefill: { kind: "file", file: attachment } })
          }
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={showsIcons ? GraduationCap : undefined}
          label={t("drive.detail.consult")}
          accessibilityLabel={t("drive.detail.useInConsult")}
          onPress={() =>
            navigation.navigate("ConsultForm", { attachments: [attachment] }, { pop: true })
          }
          style={styles.button}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
