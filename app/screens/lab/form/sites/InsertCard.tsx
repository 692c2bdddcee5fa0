import { Fragment, memo } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Card, Column, Divider, LineChart, Row, SequenceView, Text } from "@/components"
import { checkSites } from "@/domain/checks/siteChecks"
import { GC_WINDOW_LENGTH, WINDOW_GC_RANGE } from "@/domain/checks/synthesisChecks"
import { getGcProfile } from "@/domain/dna"
import type { OrderDesign } from "@/domain/orderDesign"

import { BACKBONE_WIDTH, type Cut, InsertMap } from "./InsertMap"

const MAX_CONTEXT_COUNT = 3
const PERCENT_RANGE = { min: 0, max: 100 }

/** The map of the insert, its GC profile, and the sequence around its first cuts. */
export const InsertCard = memo(function InsertCard({ design }: { design: OrderDesign }) {
  const { t } = useTranslation()
  const { sequence } = design.parsed
  const cuts = findCuts(design)
  const highlights = cuts.map(({ start, end }) => ({ start, end, tone: "warning" as const }))
  const gcLabel = t("lab.sites.gcProfile", { length: GC_WINDOW_LENGTH })

  return (
    <Card>
      <InsertMap design={design} cuts={cuts} />
      {design.values.seqType === "dna" && (
        <Column gap="none" style={styles.profile}>
          <LineChart
            label={gcLabel}
            values={getGcProfile(sequence, GC_WINDOW_LENGTH)}
            band={WINDOW_GC_RANGE}
            domain={PERCENT_RANGE}
            tone="success"
            height={52}
            hasAxis={false}
          />
          <Row justify="space-between" gap="none" isWrapping>
            <Text variant="caption" weight="regular" color="muted">
              {gcLabel}
            </Text>
            <Text variant="caption" weight="regular" color="muted">
              {t("lab.sites.gcBand", WINDOW_GC_RANGE)}
            </Text>
          </Row>
        </Column>
      )}
      {cuts.slice(0, MAX_CONTEXT_COUNT).map(({ enzyme, start }) => (
        <Fragment key={enzyme + start}>
          <Divider />
          <SequenceView
            sequence={sequence}
            highlights={highlights}
            window={{ position: start, lineCount: 2 }}
          />
        </Fragment>
      ))}
    </Card>
  )
})

function findCuts(design: OrderDesign): Cut[] {
  return checkSites(design)
    .filter(({ kind }) => kind === "siteCutsInsert" || kind === "avoidedSitePresent")
    .flatMap(({ ranges, parameters }) =>
      ranges.map((range) => ({ ...range, enzyme: String(parameters.enzyme) })),
    )
    .sort((first, second) => first.start - second.start)
}

const styles = StyleSheet.create({
  profile: { marginHorizontal: BACKBONE_WIDTH },
})
