export { ChecksCard } from "./ChecksCard"
export { ConstructCard } from "./ConstructCard"
export { getFeatureTone } from "./constructParts"
export { FindingRow } from "./FindingRow"
export { describeFinding, formatRange, getCorrectionActions, SEVERITY_TONES } from "./findingText"
export { OrderCard } from "./OrderCard"
export { OrderDetails } from "./OrderDetails"
export { OrderSections } from "./OrderSections"
export { OrderStatusBadge } from "./OrderStatusBadge"
export { OrderTimeline } from "./OrderTimeline"
export {
  formatCulture,
  formatMass,
  formatSequenceLength,
  getFeatureLabel,
  getOrderTitle,
} from "./orderText"
export { ServiceIcon } from "./ServiceIcon"
export { SpeciesText } from "./SpeciesText"
