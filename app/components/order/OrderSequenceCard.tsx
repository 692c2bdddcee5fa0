import Copy from "lucide-react-native/icons/copy"
import { useTranslation } from "react-i18next"

import { Card, LinkButton, SectionHeader, SequenceView, useCopyText } from "@/components"
import type { Order } from "@/services/api"

import { formatSequenceLength } from "./orderText"

export function OrderSequenceCard({ sequence, seqType }: Pick<Order, "sequence" | "seqType">) {
  const { t } = useTranslation()
  const copyText = useCopyText()

  return (
    <Card>
      <SectionHeader
        title={t("order.sequence.title", {
          length: formatSequenceLength(sequence.length, seqType),
        })}
        trailing={
          <LinkButton
            icon={Copy}
            label={t("order.sequence.copy")}
            accessibilityLabel={t("order.sequence.copyLabel")}
            onPress={() => copyText(sequence)}
          />
        }
      />
      <SequenceView sequence={sequence} collapsedLineCount={2} />
    </Card>
  )
}
