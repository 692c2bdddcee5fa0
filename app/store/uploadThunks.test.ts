import { randomBytes } from "node:crypto"
import { waitFor } from "@testing-library/react-native"

import { CHUNK_BYTES } from "@/services/api/fileTransfer"
import { createTestStore } from "@dev/testing/createTestStore"

import { selectUploads } from "./uploads"
import { cancelUpload, resumeInterruptedUploads, uploadFiles } from "./uploadThunks"

const CHUNK_ROUTE = "PATCH /files/uploads/:id"
const content = randomBytes(2 * CHUNK_BYTES + 5)

async function setUpUpload() {
  const { store, fakeApi, device } = await createTestStore()
  const file = device.files.selectFile("run.csv", content)
  return {
    store,
    fakeApi,
    device,
    startUpload: async () => (await store.dispatch(uploadFiles([file])))[0],
    getUploads: () => selectUploads(store.getState()),
    getSentOffsets: () => fakeApi.getRequests(CHUNK_ROUTE).map(({ query }) => Number(query.offset)),
  }
}

it("sends a file in chunks and then releases the local copy", async () => {
  const { fakeApi, device, startUpload, getSentOffsets } = await setUpUpload()

  expect(await startUpload()).toMatchObject({ name: "run.csv" })

  expect(getSentOffsets()).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES])
  expect(fakeApi.drive.uploads[0].content.equals(content)).toBe(true)
  expect(device.files.contents.size).toBe(0)
})

it("resumes once from the server's offset after a lost response", async () => {
  const { store, fakeApi, startUpload, getSentOffsets } = await setUpUpload()
  fakeApi.failRoute(CHUNK_ROUTE)
  await startUpload()
  fakeApi.drive.uploads[0].content = content.subarray(0, CHUNK_BYTES)
  fakeApi.restoreRoute(CHUNK_ROUTE)

  await Promise.all([
    store.dispatch(resumeInterruptedUploads()),
    store.dispatch(resumeInterruptedUploads()),
  ])

  expect(getSentOffsets()).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES])
  expect(fakeApi.drive.uploads[0].content.equals(content)).toBe(true)
})

it("continues from the server's offset when a chunk was already stored", async () => {
  const { fakeApi, startUpload, getSentOffsets } = await setUpUpload()
  const releaseRequests = fakeApi.delayRoute(CHUNK_ROUTE)
  const result = startUpload()
  await waitFor(() => expect(getSentOffsets()).toEqual([0]))

  fakeApi.drive.uploads[0].content = content.subarray(0, CHUNK_BYTES)
  releaseRequests()

  expect(await result).toMatchObject({ name: "run.csv" })
  expect(fakeApi.drive.uploads[0].content.equals(content)).toBe(true)
})

it("sends no bytes of a refused file and does not retry it automatically", async () => {
  const { store, fakeApi, startUpload, getUploads, getSentOffsets } = await setUpUpload()
  fakeApi.refuseRoute("POST /files/uploads", { status: 413, message: "Drive is full." })
  await startUpload()
  fakeApi.restoreRoute("POST /files/uploads")

  await store.dispatch(resumeInterruptedUploads())

  expect(getSentOffsets()).toEqual([])
  expect(getUploads()).toMatchObject([{ failure: { error: { message: "Drive is full." } } }])
})

it.each(["POST /files/uploads", CHUNK_ROUTE] as const)(
  "releases the quota when cancelled during %s",
  async (route) => {
    const { store, fakeApi, startUpload, getUploads } = await setUpUpload()
    const releaseRequests = fakeApi.delayRoute(route)
    const result = startUpload()
    await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(1))

    for (const upload of getUploads()) await store.dispatch(cancelUpload(upload))
    releaseRequests()

    expect(await result).toBeUndefined()
    await waitFor(() => expect(fakeApi.drive.uploads).toEqual([]))
    expect(getUploads()).toEqual([])
  },
)

it("reports a local copy that is missing", async () => {
  const { device, startUpload, getUploads } = await setUpUpload()
  await device.files.clearFiles()

  await startUpload()

  expect(getUploads()).toMatchObject([{ failure: { kind: "unreadable" } }])
})
