import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Button, type ButtonAction, Column, getToneIcon, Icon, Row, Text } from "@/components"
import type { Finding } from "@/domain/checks/finding"

import { describeFinding, SEVERITY_TONES } from "./findingText"
import { SpeciesText } from "./SpeciesText"

interface FindingRowProps {
  finding: Finding
  actions?: ButtonAction[]
  isSubmitted?: boolean
}

export function FindingRow({ finding, actions = [], isSubmitted }: FindingRowProps) {
  const { t } = useTranslation()
  const { title, message } = describeFinding(finding, isSubmitted)
  const tone = SEVERITY_TONES[finding.severity]

  return (
    <Row align="flex-start">
      <View accessible role="img" aria-label={t(`findings.severities.${finding.severity}`)}>
        <Icon icon={getToneIcon(tone)} size={18} color={tone} />
      </View>
      <Column gap="xs" isFlexible>
        <View>
          <SpeciesText variant="small" weight={message ? "semiBold" : "regular"}>
            {title}
          </SpeciesText>
          {!!message && (
            <Text variant="small" color="muted">
              {message}
            </Text>
          )}
        </View>
        {actions.length > 0 && (
          <Row isWrapping>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" size="small" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  )
}
