import { lacksStartCodon } from "../construct"
import { isInRange, parseDecimal } from "../decimal"
import { START_CODON } from "../dna"
import type { OrderDesign } from "../orderDesign"
import { findInducerRange } from "../orderOptions"
import { getDefaultInduction } from "../orderValues"
import { replaceRecordSequence } from "../sequenceRecords"
import { type Correction, createFinding, type Finding, reportOutcome } from "./finding"

export function checkHostAndVector(design: OrderDesign): Finding[] {
  if (design.values.service === "synthesis") return []
  return [...checkCompatibility(design), ...checkStartCodon(design)]
}

export function checkConditions({ values, options, host, vector }: OrderDesign): Finding[] {
  const inducerRange = findInducerRange(options, values.host, values.inducer)
  const conditions = [
    { kind: "temperatureOutOfRange", field: "temperatureC", range: host?.temperatureC, unit: "°C" },
    { kind: "hoursOutOfRange", field: "hours", range: host?.hours, unit: "h" },
    {
      kind: "concentrationOutOfRange",
      field: "inducerConc",
      range: inducerRange,
      unit: inducerRange?.unit ?? "",
    },
  ] as const

  const findings = conditions.flatMap(({ kind, field, range, unit }) => {
    const value = parseDecimal(values[field])
    // The schema reports an invalid value as an error on its field.
    const isValid =
      field === "inducerConc" ? value > 0 : isInRange(value, options.hardLimits[field])
    if (!host || !range || !isValid || isInRange(value, range)) return []
    return createFinding(kind, {
      parameters: { value, min: range.min, max: range.max, unit, host: host.name },
      corrections: [
        {
          kind: "useOption",
          name: `${range.default} ${unit}`,
          changes: { [field]: String(range.default) },
        },
      ],
    })
  })
  if (vector?.inducer && vector.inducer !== values.inducer) {
    const changes = getDefaultInduction(options, values.host, vector.inducer)
    findings.push(
      createFinding("wrongInducer", {
        parameters: { vector: vector.name, promoter: vector.promoter ?? "" },
        corrections: [{ kind: "useInducer", changes }],
      }),
    )
  }
  return host ? reportOutcome(findings, "usualConditions") : findings
}

function checkCompatibility({ options, host, vector }: OrderDesign): Finding[] {
  if (!host || !vector) return []
  const parameters = { host: host.name, vector: vector.name, promoter: vector.promoter ?? "" }
  if (vector.compatibleHosts.includes(host.id)) {
    return [createFinding("hostCompatible", { parameters })]
  }

  const corrections: Correction[] = []
  const otherVector = options.vectors.find(({ compatibleHosts }) =>
    compatibleHosts.includes(host.id),
  )
  if (otherVector) {
    corrections.push({
      kind: "useOption",
      name: otherVector.name,
      changes: { vector: otherVector.id },
    })
  }
  const otherHost = options.hosts.find(({ id }) => vector.compatibleHosts.includes(id))
  if (otherHost) {
    corrections.push({ kind: "useOption", name: otherHost.name, changes: { host: otherHost.id } })
  }
  return [
    createFinding(vector.promoter ? "incompatibleHost" : "noPromoter", { parameters, corrections }),
  ]
}

function checkStartCodon(design: OrderDesign): Finding[] {
  const { values, parsed, insert, vector } = design
  if (!insert || !vector || !lacksStartCodon(design)) return []

  const startIndex = insert.range.start - 1
  const start = values.seqType === "dna" ? START_CODON : "M"
  const sequence = parsed.sequence.slice(0, startIndex) + start + parsed.sequence.slice(startIndex)
  const sequenceText = replaceRecordSequence(values.sequenceText, sequence)
  return [
    createFinding("missingStartCodon", {
      parameters: { vector: vector.name },
      corrections: [
        {
          kind: "addStartCodon",
          name: start,
          changes: { sequenceText },
        },
      ],
    }),
  ]
}
