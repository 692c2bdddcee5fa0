import Svg, { Circle, G } from "react-native-svg"

import { brandColors } from "@/theme"

/** One character for each well: "o" is empty, "x" is filled, "H" is the hit. */
const WELL_ROWS = [
  "oooxoox",
  "ooxoxxo",
  "oxoooxo",
  "oxoHoox",
  "xoxoxxo",
  "oxoxoox",
  "ooxooxo",
  "oooxooo",
]
const HIT_INDEX = 3
const WELL_PITCH = 44
const WELL_RADIUS = 16
const VIEW_BOX = { x: -180, y: -130, width: 276, height: 360 }

interface WellPlateProps {
  /** 1 draws wells 32 points wide. */
  scale: number
  /** Leftmost columns to leave out, to keep the plate clear of text. */
  hiddenColumnCount: number
}

/** The brand motif. */
export function WellPlate({ scale, hiddenColumnCount }: WellPlateProps) {
  const { x, y, width, height } = VIEW_BOX

  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${x} ${y} ${width} ${height}`}
      aria-hidden
    >
      <G transform="rotate(-14)">
        {WELL_ROWS.flatMap((wells, rowIndex) =>
          [...wells].map((well, columnIndex) => {
            if (columnIndex < hiddenColumnCount) return null
            const opacity = Math.min(0.26, 0.07 + (columnIndex - hiddenColumnCount) * 0.06)
            const isHit = well === "H"
            const fillOpacity = well === "x" ? opacity : 0
            return (
              <Circle
                key={`${rowIndex}:${columnIndex}`}
                cx={(columnIndex - HIT_INDEX) * WELL_PITCH}
                cy={(rowIndex - HIT_INDEX) * WELL_PITCH}
                r={WELL_RADIUS}
                fill={isHit ? brandColors.hit : brandColors.onBrand}
                fillOpacity={isHit ? 1 : fillOpacity}
                stroke={brandColors.onBrand}
                strokeOpacity={isHit ? 0 : opacity}
              />
            )
          }),
        )}
      </G>
    </Svg>
  )
}
