export { DeviceContext, useDevice } from "./DeviceContext"
export type * from "./types"
