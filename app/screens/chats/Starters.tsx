import Dna from "lucide-react-native/icons/dna"
import Magnet from "lucide-react-native/icons/magnet"
import Ruler from "lucide-react-native/icons/ruler"
import ScanSearch from "lucide-react-native/icons/scan-search"
import { useTranslation } from "react-i18next"

import { Column, EmptyState, ListGroup, ListRow, Logo } from "@/components"

/** Flavodoxin 1 of Escherichia coli, UniProt P61949: a small cytosolic protein with many homologs. */
const EXAMPLE_SEQUENCE =
  "MAITGIFFGSDTGNTENIAKMIQKQLGKDVADVHDIAKSSKEDLEAYDILLLGIPTWYYGEAQCDWDDFFPTLEEIDFNGKLVALFGCGDQEDYAEYFCDALGTIRDIIEPRGATIVGHWPTAGYHFEASKGLADDDHFVGLAIDEDRQPELTAERVEKWVKQISEELHLDEILNA"

const STARTERS = [
  { name: "analyze", icon: Ruler, tone: "accent" },
  { name: "findEnzymes", icon: ScanSearch, tone: "teal" },
  { name: "designMutations", icon: Dna, tone: "success" },
  { name: "judgeBinding", icon: Magnet, tone: "violet" },
] as const

export function Starters({
  title,
  onSelect,
}: {
  title: string
  onSelect: (question: string) => void
}) {
  const { t } = useTranslation()

  return (
    <Column gap="xs">
      <EmptyState
        illustration={<Logo size={44} />}
        title={title}
        message={t("chats.empty.message")}
      />
      <ListGroup>
        {STARTERS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`chats.starters.${name}.title`)}
            subtitle={t(`chats.starters.${name}.subtitle`)}
            onPress={() =>
              onSelect(t(`chats.starters.${name}.question`, { sequence: EXAMPLE_SEQUENCE }))
            }
          />
        ))}
      </ListGroup>
    </Column>
  )
}
