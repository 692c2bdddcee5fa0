import { i18n } from "@/i18n"
import type { OrderService, SeqType } from "@/services/api"

/** Returns the order's name, or that of its service when it has none. */
export function getOrderTitle({ name, service }: { name: string; service: OrderService }): string {
  return name.trim() || i18n.t(`order.services.${service}`)
}

export function formatSequenceLength(length: number, seqType: SeqType): string {
  return i18n.t(`order.length.${seqType}`, { length })
}

export function formatCulture({ temperatureC, hours }: { temperatureC: number; hours: number }) {
  return `${temperatureC} °C · ${hours} h`
}

export function formatMass(massDaltons: number): string {
  return `${(massDaltons / 1000).toFixed(1)} kDa`
}

/** Returns the display name of a key of `OrderOptions.featureMotifs`. */
export function getFeatureLabel(name: string): string {
  return i18n.t(`order.features.${name}`, { defaultValue: name })
}
