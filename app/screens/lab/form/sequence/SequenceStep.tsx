import { useState } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import {
  Card,
  FormTextField,
  LinkButton,
  Row,
  SegmentedControl,
  SwitchRow,
  TextField,
} from "@/components"
import { createFinding } from "@/domain/checks/finding"
import { getLengthLimits, MAX_INPUT_LENGTH } from "@/domain/sequence"
import { spacing } from "@/theme"

import { FindingCallout } from "../FindingCallout"
import { StepTitle } from "../StepTitle"
import type { StepProps } from "../useOrderForm"
import { DriveImportButton } from "./DriveImportButton"
import { SequenceReport } from "./SequenceReport"
import { useSequenceCorrection } from "./useSequenceCorrection"
import type { SequenceImport } from "./useSequenceImport"

interface SequenceStepProps extends StepProps {
  sequenceImport: SequenceImport
  onScrollTo: (offset: number) => void
}

export function SequenceStep({ form, sequenceImport, onScrollTo }: SequenceStepProps) {
  const { t } = useTranslation()
  const applyCorrection = useSequenceCorrection(form)
  const [isPasteRefused, setIsPasteRefused] = useState(false)
  const { values, design, applyChanges } = form
  const hasText = design.values.sequenceText.trim() !== ""

  function changeText(sequenceText: string) {
    const isTooLarge = sequenceText.length > MAX_INPUT_LENGTH
    setIsPasteRefused(isTooLarge)
    if (!isTooLarge) applyChanges({ sequenceText })
  }

  return (
    <>
      <StepTitle step="sequence" trailing={<DriveImportButton sequenceImport={sequenceImport} />} />
      {values.service !== "synthesis" && (
        <SegmentedControl
          label={t("lab.sequence.type")}
          options={(["protein", "dna"] as const).map((value) => ({
            value,
            label: t(`lab.sequence.types.${value}`),
          }))}
          {...form.bindField("seqType")}
        />
      )}
      <TextField
        label={t("lab.sequence.label")}
        isLabelHidden
        isMono
        multiline
        placeholder={t("lab.sequence.placeholder")}
        value={values.sequenceText}
        onChangeText={changeText}
        isInvalid={hasText && design.parsed.error !== null}
        hint={
          hasText
            ? undefined
            : t(`lab.limits.${values.seqType}`, getLengthLimits(values.seqType, values.service))
        }
        style={styles.input}
      />
      {hasText && (
        <Row justify="flex-end" style={styles.clearRow}>
          <LinkButton
            color="muted"
            label={t("lab.sequence.clear")}
            onPress={sequenceImport.clearSequence}
          />
        </Row>
      )}
      {isPasteRefused && (
        <FindingCallout finding={createFinding("inputTooLarge")} onCorrect={applyCorrection} />
      )}
      {hasText && (
        <SequenceReport design={design} onCorrect={applyCorrection} onScrollTo={onScrollTo} />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t("lab.sequence.name")}
        placeholder={t("lab.sequence.namePlaceholder")}
        autoCapitalize="none"
        autoCorrect={false}
        error={form.getError("name")}
      />
      {values.seqType === "dna" && (
        <Card>
          <SwitchRow
            label={t("lab.sequence.optimizeCodons")}
            description={t("lab.sequence.optimizeCodonsDescription")}
            {...form.bindField("optimizesCodons")}
          />
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // A margin instead of padding keeps scrolled lines off the border.
  input: { height: 80, minHeight: 80, marginVertical: spacing.md, paddingVertical: 0 },
  clearRow: { marginVertical: -spacing.sm },
})
