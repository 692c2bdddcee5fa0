const POSITIONS = "At {{positions}}."
const USUAL_RANGE =
  "{{host}} usually takes {{min}}–{{max}} {{unit}}. Keep your value if your protocol calls for it."
const EITHER_DIRECTION =
  "The insert can go in backwards and the vector can close without it, so cloning takes longer."
const RECODE = "Synonymous codons can fix this: ask the lab to optimise them."

export const findings = {
  morePositions: "{{positions}} and {{remainder, number}} more",
  severities: { error: "Error", warning: "Warning", note: "Note", passed: "Passed" },
  corrections: {
    convertRna: "Replace U with T",
    removeFinalStop: "Remove the final *",
    removeEndLabels: "Remove the 5′ and 3′ labels",
    switchToDna: "Read as DNA",
    switchToProtein: "Read as protein",
    switchToExpression: "Order protein expression",
    addStartCodon: "Add {{name}} at the start",
    swapSites: "Swap the two sites",
    keepCTerminalTag: "Keep the C-terminal tag",
    useUsualDeadline: "Use the usual time",
    useInducer: "Use the vector’s inducer",
    useOption: "Use {{name}}",
  },
  titles: {
    noSequence: "Add a sequence",
    headerOnly: "There is a header but no sequence",
    multipleRecords: "This text has {{recordCount, number}} sequences",
    numberingMismatch: "Part of the sequence seems to be missing",
    invalidBases_one: "1 character is not DNA",
    invalidBases_other: "{{count, number}} characters are not DNA",
    invalidResidues_one: "1 character is not an amino acid",
    invalidResidues_other: "{{count, number}} characters are not amino acids",
    proteinInDnaField: "This looks like a protein, not DNA",
    dnaInProteinField: "This looks like DNA or RNA, not a protein",
    tooShort: "The sequence is too short",
    tooLong: "The sequence is too long",
    inputTooLarge: "That text is too large for an order",
    unknownBases: "The sequence contains N",
    unknownResidues: "The sequence contains X",
    proteinLooksLikeDna: "This protein looks like DNA",
    gcContent: "GC content is {{percent}}%",
    gcWindow: "A stretch has extreme GC content",
    homopolymer: "One base repeats in a long run",
    directRepeat: "The sequence has a direct repeat",
    invertedRepeat: "The sequence has an inverted repeat",
    partialCodon: "The length is not a multiple of 3",
    internalStop: "A stop codon ends the protein early",
    missingStartCodon: "There is no start codon",
    incompatibleHost: "{{vector}} does not express in {{host}}",
    noPromoter: "{{vector}} is a cloning vector",
    siteCutsInsert: "{{enzyme}} also cuts inside your sequence",
    avoidedSitePresent: "Your sequence has a site for {{enzyme}}",
    siteNotInVector: "{{enzyme}} is not a cloning site of {{vector}}",
    reversedSites: "The sites are in reverse order",
    identicalSites: "Both ends use the same site",
    bluntEnds: "{{fivePrimeSite}} and {{threePrimeSite}} both leave blunt ends",
    compatibleEnds: "{{fivePrimeSite}} and {{threePrimeSite}} leave the same {{overhang}} overhang",
    ncoIChangesResidue: "NcoI would change the second residue",
    temperatureOutOfRange: "{{value}} °C is unusual for this host",
    hoursOutOfRange: "{{value}} h is unusual for this host",
    concentrationOutOfRange: "{{value}} {{unit}} of inducer is unusual",
    wrongInducer: "The inducer does not match {{vector}}",
    tagRemovedBySite: "{{enzyme}} removes the {{tag}} tag",
    tagNotKept: "The {{tag}} tag is not in the protein",
    tagAfterInternalStop: "A stop codon cuts off the {{tag}} tag",
    methodNeedsTag: "This method needs the {{tag}} tag",
    earlyDeadline: "The deadline is sooner than the usual {{dayCount}} days",
    flanksDetected: "{{fivePrimeSite}} and {{threePrimeSite}} sites flank your sequence",
    flankPresent: "{{enzyme}} already flanks your sequence",
    insertTrimmed: "The protein is read from bases {{start, number}}–{{end, number}}",
    labChoosesSites: "The lab will choose the sites",
    labAvoidsSites: "The lab will design the gene without {{enzymes}}",
    labAddsTag: "The lab will add the {{tag}} tag",
    synthesizable: "GC content and repeats look fine",
    frameIntact: "The reading frame is intact",
    residuesValid: "Every residue is a standard amino acid",
    hostCompatible: "{{vector}} works in {{host}}",
    sitesAbsent_one: "{{enzymes}} does not cut your sequence",
    sitesAbsent_other: "{{enzymes}} do not cut your sequence",
    directionalSites: "{{fivePrimeSite}} and {{threePrimeSite}} clone in one direction",
    usualConditions: "The conditions are usual for this host",
    tagPresent: "The {{tag}} tag is in the protein",
    usualDeadline: "The deadline allows the usual {{dayCount}} days",
  },
  messages: {
    noSequence: "Paste it, or take it from a drive file.",
    headerOnly: "Put the sequence on a new line below the header.",
    multipleRecords: "An order takes one. Keep the one to order and remove the others.",
    numberingMismatch:
      "The numbering says {{stated, number}} where the letters count to {{actual, number}}. Copy the whole sequence again, or remove the numbers.",
    invalidBases: "Use only A, C, G, T and N.",
    invalidResidues: "Use only the 20 standard letters and X.",
    proteinInDnaField:
      "DNA has only A, C, G, T and N. In an expression or purification order, the lab designs the gene from a protein.",
    dnaInProteinField: "Nearly all of its letters are bases.",
    tooShort:
      "It has {{length, number}} {{unit}}, and this service needs at least {{min, number}} {{unit}}.",
    tooLong:
      "It has {{length, number}} {{unit}}, and this service takes up to {{max, number}} {{unit}}. Order the insert alone, or split it.",
    inputTooLarge: "It was not added. Copy only the gene or protein that you want to order.",
    unknownBases: `${POSITIONS} Replace each N, or say in the notes that you want mixed bases.`,
    unknownResidues: `${POSITIONS} X has no codon. Replace it, or say in the notes which residue to use.`,
    proteinLooksLikeDna:
      "It has only A, C, G, T and N, which would be made as Ala, Cys, Gly, Thr and Asn.",
    gcContent: `Outside {{min}}–{{max}}%, synthesis can be slow or fail. ${RECODE}`,
    gcWindow: `${POSITIONS} A {{length}} bp window outside {{min}}–{{max}}% assembles poorly. ${RECODE}`,
    homopolymer: `${POSITIONS} Polymerases slip on long runs and add or drop bases. ${RECODE}`,
    directRepeat: `${POSITIONS} Copies of {{length}} bp or more can misassemble or recombine. ${RECODE}`,
    invertedRepeat: `${POSITIONS} Copies of {{length}} bp or more can fold into a hairpin. ${RECODE}`,
    partialCodon:
      "The {{length, number}} bp leave an incomplete codon at {{positions}}. Look for a missing or extra base.",
    internalStop: `${POSITIONS} Only {{residueCount, number}} of {{codonCount, number}} codons are translated. Check that the sequence starts in frame and has no untranslated region.`,
    missingStartCodon: "{{vector}} supplies none, so the insert must begin with its own Met.",
    incompatibleHost:
      "This host cannot drive the {{promoter}} promoter. Change the vector or the host.",
    noPromoter: "It has no promoter to express your insert. Choose an expression vector.",
    siteCutsInsert: `${POSITIONS} Digestion would split the insert. You can still submit, or pick a site that does not cut it.`,
    siteCutsInsert_submitted: `${POSITIONS} Digestion would split the insert, so the cloning needs another route.`,
    avoidedSitePresent: `${POSITIONS} You asked to avoid this site. Edit the sequence, or ask the lab to optimise the codons.`,
    siteNotInVector:
      "It does not cut exactly once in the cloning region. Pick one of the vector’s sites.",
    reversedSites:
      "{{fivePrimeSite}} comes after {{threePrimeSite}} in the vector, so the insert would go in backwards.",
    identicalSites: EITHER_DIRECTION,
    bluntEnds: EITHER_DIRECTION,
    compatibleEnds: EITHER_DIRECTION,
    ncoIChangesResidue:
      "CCATGG makes codon 2 start with G, which allows only A, D, E, G or V. Yours is {{residue}}. Pick another site, or add Gly after the Met.",
    temperatureOutOfRange: USUAL_RANGE,
    hoursOutOfRange: USUAL_RANGE,
    concentrationOutOfRange:
      "The usual range is {{min}}–{{max}} {{unit}}. Keep your value if your protocol calls for it.",
    wrongInducer: "This is not how its {{promoter}} promoter is switched on.",
    tagRemovedBySite:
      "{{enzyme}} cuts {{vector}} before its N-terminal tag, so the protein would not bind the column.",
    tagNotKept:
      "{{vector}} has it at the C terminus, and the insert ends with a stop codon before it.",
    tagAfterInternalStop:
      "Translation ends inside the insert, before the C-terminal tag. Remove that stop codon.",
    methodNeedsTag: "Without it the protein will not bind the resin. Change the tag or the method.",
    earlyDeadline: "The lab will tell you whether it can meet the date.",
    flanksDetected:
      "Choose them as the cloning sites, and the checks will cover only the gene between them.",
    flankPresent: `${POSITIONS} The lab will use this site instead of adding another.`,
    insertTrimmed:
      "The flanking bases outside this range are left out of the frame check and the preview.",
    labChoosesSites: "Choose both ends if your construct needs particular ones.",
    labAvoidsSites:
      "A protein has no DNA to search yet, so the lab picks codons that avoid these sites.",
    labAddsTag:
      "{{vector}} does not carry it, so the preview does not show it. Say in the notes which end you prefer.",
  },
}
