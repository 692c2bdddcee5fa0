import type { Host, OrderOptions, Vector } from "./orderTypes"

/** The id of a host or vector that the researcher describes in the delivery notes. */
export const OTHER_OPTION_ID = "other"
/** The id of "no inducer" and "no tag". */
export const NONE_OPTION_ID = "none"

export interface ExpressionPreset {
  id: "overnight" | "sameDay" | "standard" | "short"
  temperatureC: number
  hours: number
}

const SAME_DAY_HOURS = 4
const MAX_OVERNIGHT_HOURS = 24

export function findHost(options: OrderOptions, hostId: string) {
  return options.hosts.find((host) => host.id === hostId)
}

export function findVector(options: OrderOptions, vectorId: string) {
  return options.vectors.find((vector) => vector.id === vectorId)
}

export function findEnzyme(options: OrderOptions, enzymeName: string) {
  return options.enzymes.find((enzyme) => enzyme.name === enzymeName)
}

export function findVectorSite(vector: Vector | undefined, enzymeName: string) {
  return vector?.sites.find((site) => site.enzyme === enzymeName)
}

/** Returns the enzymes of the cloning region of `vector`, from 5′ to 3′. */
export function getVectorEnzymes(options: OrderOptions, vector: Vector) {
  return vector.sites.flatMap((site) => findEnzyme(options, site.enzyme) ?? [])
}

/** Returns the index of `enzymeName` in the cloning region of `vector`, or -1. */
export function getSiteIndex(vector: Vector, enzymeName: string): number {
  return vector.sites.findIndex((site) => site.enzyme === enzymeName)
}

/** Returns the usual concentration of `inducer` for the host, or for any host that uses it. */
export function findInducerRange(options: OrderOptions, hostId: string, inducer: string) {
  const hosts = options.hosts.filter((host) => host.inducer === inducer)
  return (hosts.find((host) => host.id === hostId) ?? hosts.at(0))?.inducerConc
}

/** Returns the host's default conditions and a faster alternative within its usual range. */
export function getExpressionPresets({ temperatureC, hours }: Host): ExpressionPreset[] {
  const defaults = { temperatureC: temperatureC.default, hours: hours.default }
  if (hours.default > MAX_OVERNIGHT_HOURS) {
    return [
      { id: "standard", ...defaults },
      { id: "short", ...defaults, hours: hours.min },
    ]
  }
  if (hours.default <= SAME_DAY_HOURS) return [{ id: "sameDay", ...defaults }]
  return [
    { id: "overnight", ...defaults },
    { id: "sameDay", temperatureC: temperatureC.max, hours: Math.max(SAME_DAY_HOURS, hours.min) },
  ]
}
