import { BarChart, type BarChartProps } from "./BarChart"
import { LineChart, type LineChartProps } from "./LineChart"

export function Chart({
  kind,
  ...props
}: { kind: "line" | "bar" } & LineChartProps & BarChartProps) {
  return kind === "line" ? <LineChart {...props} /> : <BarChart {...props} />
}
