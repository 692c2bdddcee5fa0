import Activity from "lucide-react-native/icons/activity"
import BookOpenText from "lucide-react-native/icons/book-open-text"
import Box from "lucide-react-native/icons/box"
import Boxes from "lucide-react-native/icons/boxes"
import Dna from "lucide-react-native/icons/dna"
import Droplets from "lucide-react-native/icons/droplets"
import Gauge from "lucide-react-native/icons/gauge"
import Hexagon from "lucide-react-native/icons/hexagon"
import Magnet from "lucide-react-native/icons/magnet"
import PencilRuler from "lucide-react-native/icons/pencil-ruler"
import Pipette from "lucide-react-native/icons/pipette"
import Puzzle from "lucide-react-native/icons/puzzle"
import Ruler from "lucide-react-native/icons/ruler"
import ScanSearch from "lucide-react-native/icons/scan-search"
import Search from "lucide-react-native/icons/search"
import Spline from "lucide-react-native/icons/spline"
import Wrench from "lucide-react-native/icons/wrench"

import type { IconComponent } from "@/components"

const TOOL_ICONS = new Map<string, IconComponent>([
  ["analyze_sequence", Ruler],
  ["analyze_structure", Box],
  ["design_sequence", PencilRuler],
  ["dock_ligand", Hexagon],
  ["dock_proteins", Puzzle],
  ["find_homologs", ScanSearch],
  ["generate_backbone", Spline],
  ["get_protein", BookOpenText],
  ["match_receptors", Magnet],
  ["predict_activity", Activity],
  ["predict_kcat", Gauge],
  ["predict_optimum_ph", Pipette],
  ["predict_solubility", Droplets],
  ["predict_structure", Boxes],
  ["rank_mutations", Dna],
  ["search_proteins", Search],
])

export function getToolIcon(toolName: string): IconComponent {
  return TOOL_ICONS.get(toolName) ?? Wrench
}
