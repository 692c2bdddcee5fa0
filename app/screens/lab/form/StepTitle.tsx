import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Row, Text } from "@/components"
import type { OrderStep } from "@/domain/orderSteps"

export function StepTitle({ step, trailing }: { step: OrderStep; trailing?: ReactNode }) {
  const { t } = useTranslation()

  return (
    <Row justify="space-between" isWrapping>
      <Text role="heading" variant="title">
        {t(`lab.form.titles.${step}`)}
      </Text>
      {trailing}
    </Row>
  )
}
