import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Card, FormTextField, LinkButton, Row, SegmentedControl, SwitchRow } from "@/components"
import { getLengthLimits } from "@/domain/sequence"
import { spacing } from "@/theme"

import { StepTitle } from "../StepTitle"
import type { StepProps } from "../useOrderForm"
import { DriveImportButton } from "./DriveImportButton"
import { SequenceInput } from "./SequenceInput"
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
  const { values, design, applyChanges } = form
  const hasText = values.sequenceText.trim() !== ""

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
      <SequenceInput
        value={values.sequenceText}
        onChange={(sequenceText) => applyChanges({ sequenceText })}
        isInvalid={hasText && design.parsed.error !== null}
        hint={
          hasText
            ? undefined
            : t(`lab.limits.${values.seqType}`, getLengthLimits(values.seqType, values.service))
        }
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
  clearRow: { marginVertical: -spacing.sm },
})
