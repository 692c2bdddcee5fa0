import { useTranslation } from "react-i18next"

import { Button, Column, ListRow, Text } from "@/components"
import { getOrderTitle, ServiceIcon } from "@/components/order"
import { getStepProgress } from "@/domain/orderSteps"
import type { OrderDraft } from "@/store/orderDrafts"

interface DraftConflictProps {
  draft: OrderDraft
  onContinue: () => void
  onReplace: () => void
}

export function DraftConflict({
  draft: { values, step },
  onContinue,
  onReplace,
}: DraftConflictProps) {
  const { t } = useTranslation()

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text role="heading" variant="title">
          {t("lab.draft.conflictTitle")}
        </Text>
        <Text color="muted">{t("lab.draft.conflictMessage")}</Text>
      </Column>
      <ListRow
        title={getOrderTitle(values)}
        subtitle={`${t("lab.form.progress", getStepProgress(values.service, step))} · ${t(`lab.form.titles.${step}`)}`}
        leading={<ServiceIcon service={values.service} />}
      />
      <Button label={t("lab.draft.continueDraft")} onPress={onContinue} />
      <Button variant="secondary" label={t("lab.draft.replace")} onPress={onReplace} />
    </Column>
  )
}
