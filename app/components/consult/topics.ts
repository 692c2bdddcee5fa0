import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import DraftingCompass from "lucide-react-native/icons/drafting-compass"
import ListChecks from "lucide-react-native/icons/list-checks"
import Orbit from "lucide-react-native/icons/orbit"
import Wrench from "lucide-react-native/icons/wrench"

import type { IconComponent } from "@/components"
import type { ConsultTopic } from "@/services/api"
import type { Tone } from "@/theme"

export const TOPIC_APPEARANCE: Record<ConsultTopic, { icon: IconComponent; tone: Tone }> = {
  ai_review: { icon: ClipboardCheck, tone: "accent" },
  protocol: { icon: ListChecks, tone: "teal" },
  md_analysis: { icon: Orbit, tone: "violet" },
  design_eval: { icon: DraftingCompass, tone: "success" },
  troubleshooting: { icon: Wrench, tone: "warning" },
}

export const CONSULT_TOPICS = Object.keys(TOPIC_APPEARANCE) as ConsultTopic[]
