import { useTranslation } from "react-i18next"

import { Card, Column, Text } from "@/components"

export function AgreementText() {
  const { t } = useTranslation()
  const sections = Object.values(t("agreement.sections", { returnObjects: true }))

  return (
    <Card>
      <Column gap="lg">
        <Text color="muted">{t("agreement.introduction")}</Text>
        {sections.map(({ title, body }, index) => (
          <Column key={title} gap="xs">
            <Text role="heading" variant="heading">{`${index + 1}. ${title}`}</Text>
            <Text selectable>{body}</Text>
          </Column>
        ))}
      </Column>
    </Card>
  )
}
