import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Video from "lucide-react-native/icons/video"
import { type Control, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FormSegmentedControl, FormSelect, FormTextField, useBoundField } from "@/components"
import { CONSULT_TOPICS } from "@/components/consult"
import { AttachmentsField } from "@/containers/AttachmentsField"
import { type ConsultValues, MAX_CONSULT_TEXT_LENGTH } from "@/domain/consultSchemas"

import { SlotFields } from "./SlotFields"

export function ConsultFields({ control }: { control: Control<ConsultValues> }) {
  const { t } = useTranslation()
  const [topic, mode] = useWatch({ control, name: ["topic", "mode"] })
  const attachments = useBoundField({ control, name: "attachments" })
  const slots = useBoundField({ control, name: "preferredSlots" })

  return (
    <>
      <FormSelect
        control={control}
        name="topic"
        label={t("experts.form.topic")}
        options={CONSULT_TOPICS.map((value) => ({ value, label: t(`experts.topics.${value}`) }))}
      />
      <FormSegmentedControl
        control={control}
        name="mode"
        label={t("experts.form.mode")}
        options={[
          { value: "message", icon: MessageSquareText, label: t("experts.modes.message") },
          { value: "meeting", icon: Video, label: t("experts.modes.meeting") },
        ]}
      />
      <FormTextField
        control={control}
        name="question"
        multiline
        label={t("experts.form.question")}
        placeholder={t(`experts.form.placeholders.${topic}`)}
        maxCount={MAX_CONSULT_TEXT_LENGTH}
      />
      <AttachmentsField value={attachments.value} onChange={attachments.onChange} />
      {mode === "meeting" && (
        <SlotFields value={slots.value} onChange={slots.onChange} error={slots.error} />
      )}
    </>
  )
}
