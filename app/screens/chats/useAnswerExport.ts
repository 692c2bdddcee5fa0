import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useToast } from "@/components"
import { convertToAttachment } from "@/components/files"
import { type NextStep, useSaveMessageMutation } from "@/services/api"

import { useRunRequest } from "./useRunRequest"

/** Actions that write the answer `messageId` to the drive. */
export function useAnswerExport(messageId: string) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const runRequest = useRunRequest()
  const [saveMessage] = useSaveMessageMutation()

  async function saveFiles() {
    showToast(t("chats.actions.saving"), { tone: "accent" })
    return (await saveMessage({ id: messageId }).unwrap()).items
  }

  const saveToDrive = () =>
    runRequest(async () => {
      const files = await saveFiles()
      const openFile = () => navigation.navigate("FileDetail", { fileId: files[0].id })
      showToast(t("chats.actions.saved", { count: files.length }), {
        action: { label: t("common.open"), onPress: openFile },
      })
    })

  const askExpert = ({ topic, question }: Pick<NextStep, "topic" | "question"> = {}) =>
    runRequest(async () => {
      const files = await saveFiles()
      showToast(t("chats.actions.saved", { count: files.length }))
      if (!navigation.isFocused()) return
      navigation.navigate("ConsultForm", {
        topic: topic ?? "ai_review",
        question: question || t("chats.actions.expertQuestion"),
        attachments: files.map(convertToAttachment),
      })
    })

  return { saveToDrive, askExpert }
}
