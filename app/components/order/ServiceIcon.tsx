import Dna from "lucide-react-native/icons/dna"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import TestTubeDiagonal from "lucide-react-native/icons/test-tube-diagonal"

import { IconTile } from "@/components"
import type { OrderService } from "@/services/api"

const TILE_BY_SERVICE = {
  synthesis: { icon: Dna, tone: "teal" },
  expression: { icon: FlaskConical, tone: "violet" },
  purification: { icon: TestTubeDiagonal, tone: "success" },
} as const

export function ServiceIcon({ service }: { service: OrderService }) {
  return <IconTile {...TILE_BY_SERVICE[service]} />
}
