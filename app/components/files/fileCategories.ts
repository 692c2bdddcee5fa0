import Box from "lucide-react-native/icons/box"
import Dna from "lucide-react-native/icons/dna"
import File from "lucide-react-native/icons/file"
import FileText from "lucide-react-native/icons/file-text"
import Image from "lucide-react-native/icons/image"
import TestTubes from "lucide-react-native/icons/test-tubes"

import type { FileCategory } from "@/services/api"
import type { Tone } from "@/theme"

import type { IconComponent } from "../base/Icon"

export const FILE_CATEGORIES: readonly FileCategory[] = [
  "structure",
  "sequence",
  "wetlab",
  "document",
  "image",
  "other",
]

export const CATEGORY_APPEARANCE: Record<FileCategory, { icon: IconComponent; tone: Tone }> = {
  structure: { icon: Box, tone: "violet" },
  sequence: { icon: Dna, tone: "teal" },
  wetlab: { icon: TestTubes, tone: "success" },
  document: { icon: FileText, tone: "accent" },
  image: { icon: Image, tone: "warning" },
  other: { icon: File, tone: "muted" },
}
