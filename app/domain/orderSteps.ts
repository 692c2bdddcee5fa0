import type { OrderService } from "./orderTypes"

export type OrderStep =
  "sequence" | "hostVector" | "sites" | "expression" | "purification" | "delivery" | "review"

export const ORDER_SERVICES: OrderService[] = ["synthesis", "expression", "purification"]

export const ORDER_STEPS: Record<OrderService, OrderStep[]> = {
  synthesis: ["sequence", "hostVector", "sites", "delivery", "review"],
  expression: ["sequence", "hostVector", "sites", "expression", "delivery", "review"],
  purification: [
    "sequence",
    "hostVector",
    "sites",
    "expression",
    "purification",
    "delivery",
    "review",
  ],
}

/** Returns the 1-based number of `step` and the number of steps of `service`. */
export function getStepProgress(service: OrderService, step: OrderStep) {
  return { step: ORDER_STEPS[service].indexOf(step) + 1, stepCount: ORDER_STEPS[service].length }
}
