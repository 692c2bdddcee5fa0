import { hasReversedSites } from "../construct"
import { findSiteRanges } from "../insert"
import type { OrderDesign } from "../orderDesign"
import { findEnzyme, findVectorSite } from "../orderOptions"
import type { Enzyme } from "../orderTypes"
import { getAvoidedSites } from "../orderValues"
import { hasCompatibleEnds } from "../restrictionSites"
import { createFinding, type Finding, type FindingKind } from "./finding"
import {
  findInternalCuts,
  findNcoIConflict,
  findSiteAlternatives,
  MAX_ALTERNATIVE_COUNT,
  SITE_FIELDS,
  type SiteField,
} from "./siteAlternatives"

export function checkSites(design: OrderDesign): Finding[] {
  const { fivePrimeSite, threePrimeSite, avoidedSites, seqType } = design.values
  const enzymeNames = [...new Set([fivePrimeSite, threePrimeSite, ...avoidedSites])].filter(Boolean)
  if (enzymeNames.length === 0) return [createFinding("labChoosesSites")]

  const targetFindings =
    seqType === "dna"
      ? [...checkCuts(design), ...describeFlanks(design)]
      : [createFinding("labAvoidsSites", { parameters: { enzymes: enzymeNames.join(", ") } })]
  return [...targetFindings, ...checkEnzymePair(design), ...checkNcoI(design)]
}

function checkCuts(design: OrderDesign): Finding[] {
  const { values, options, parsed } = design
  if (parsed.error) return []

  const fields =
    values.fivePrimeSite === values.threePrimeSite ? SITE_FIELDS.slice(0, 1) : SITE_FIELDS
  const cloningFindings = fields.flatMap((field) => {
    const enzyme = findEnzyme(options, values[field])
    if (!enzyme) return []
    const ranges = findInternalCuts(design, field, enzyme)
    return createFinding("siteCutsInsert", {
      ranges,
      parameters: { enzyme: enzyme.name },
      corrections: ranges.length > 0 ? suggestSites(design, field) : [],
    })
  })
  const avoidedFindings = getAvoidedSites(values)
    .flatMap((name) => findEnzyme(options, name) ?? [])
    .map((enzyme) =>
      createFinding("avoidedSitePresent", {
        ranges: findSiteRanges(parsed.sequence, enzyme),
        parameters: { enzyme: enzyme.name },
      }),
    )

  const candidates = [...cloningFindings, ...avoidedFindings]
  const findings = candidates.filter(({ ranges }) => ranges.length > 0)
  const absentNames = candidates
    .filter(({ ranges }) => ranges.length === 0)
    .map(({ parameters }) => parameters.enzyme)
  if (absentNames.length > 0) {
    const parameters = { enzymes: absentNames.join(", "), count: absentNames.length }
    findings.push(createFinding("sitesAbsent", { parameters }))
  }
  return findings
}

function describeFlanks({ insert, values }: OrderDesign): Finding[] {
  if (!insert) return []
  const findings = [
    { range: insert.fivePrimeFlank, enzyme: values.fivePrimeSite },
    { range: insert.threePrimeFlank, enzyme: values.threePrimeSite },
  ].flatMap(({ range, enzyme }) =>
    range ? createFinding("flankPresent", { ranges: [range], parameters: { enzyme } }) : [],
  )
  if (findings.length > 0 && values.service !== "synthesis") {
    findings.push(createFinding("insertTrimmed", { parameters: { ...insert.range } }))
  }
  return findings
}

function checkEnzymePair(design: OrderDesign): Finding[] {
  const { values, vector, fivePrimeEnzyme, threePrimeEnzyme } = design
  const { fivePrimeSite, threePrimeSite } = values
  const findings = SITE_FIELDS.flatMap((field) =>
    vector && values[field] && !findVectorSite(vector, values[field])
      ? createFinding("siteNotInVector", {
          parameters: { enzyme: values[field], vector: vector.name },
          corrections: suggestSites(design, field),
        })
      : [],
  )
  if (!fivePrimeEnzyme || !threePrimeEnzyme) return findings

  const parameters = { fivePrimeSite, threePrimeSite, overhang: fivePrimeEnzyme.overhang }
  const nonDirectionalKind = getNonDirectionalKind(fivePrimeEnzyme, threePrimeEnzyme)
  if (nonDirectionalKind) {
    const threePrimeCorrections = suggestSites(design, "threePrimeSite")
    const corrections =
      threePrimeCorrections.length > 0
        ? threePrimeCorrections
        : suggestSites(design, "fivePrimeSite")
    findings.push(createFinding(nonDirectionalKind, { parameters, corrections }))
  } else if (hasReversedSites(design)) {
    const changes = { fivePrimeSite: threePrimeSite, threePrimeSite: fivePrimeSite }
    findings.push(
      createFinding("reversedSites", { parameters, corrections: [{ kind: "swapSites", changes }] }),
    )
  } else if (vector && findings.length === 0) {
    findings.push(createFinding("directionalSites", { parameters }))
  }
  return findings
}

function getNonDirectionalKind(first: Enzyme, second: Enzyme): FindingKind | null {
  // Comparing recognition sequences also covers SmaI with XmaI, which cut one site of the vector.
  if (first.site === second.site) return "identicalSites"
  if (!hasCompatibleEnds(first, second)) return null
  return first.overhangType === "blunt" ? "bluntEnds" : "compatibleEnds"
}

function checkNcoI(design: OrderDesign): Finding[] {
  const residue = findNcoIConflict(design, design.values.fivePrimeSite)
  if (!residue) return []
  const corrections = suggestSites(design, "fivePrimeSite")
  return [createFinding("ncoIChangesResidue", { parameters: { residue }, corrections })]
}

function suggestSites(design: OrderDesign, field: SiteField) {
  return findSiteAlternatives(design, field).slice(0, MAX_ALTERNATIVE_COUNT)
}
