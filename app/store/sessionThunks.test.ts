import { api } from "@/services/api"
import { createUser } from "@dev/fakeApi/routes/account"
import { buildValues } from "@dev/fixtures/orders"
import { createTestStore } from "@dev/testing/createTestStore"

import { draftTextChanged, NEW_CHAT_KEY } from "./chatDrafts"
import { consultReplyChanged } from "./consultDraft"
import { feedbackDraftChanged } from "./feedbackDraft"
import { orderDraftSaved } from "./orderDrafts"
import {
  endSession,
  expireSession,
  signOut,
  startSession,
  TOKEN_STORAGE_KEY,
} from "./sessionThunks"
import { selectUploads } from "./uploads"
import { uploadFiles } from "./uploadThunks"

import type { RootState } from "."

const DRAFT_TEXT = "An unpublished result"

function selectDrafts({ chatDrafts, consultDraft, feedbackDraft, orderDrafts }: RootState) {
  return { chatDrafts, consultDraft, feedbackDraft, orderDrafts }
}

async function createStoreWithDrafts() {
  const { store } = await createTestStore()
  const values = buildValues({ notes: DRAFT_TEXT })
  store.dispatch(draftTextChanged({ draftKey: NEW_CHAT_KEY, text: DRAFT_TEXT }))
  store.dispatch(consultReplyChanged({ consultationId: "consultation-1", text: DRAFT_TEXT }))
  store.dispatch(feedbackDraftChanged(DRAFT_TEXT))
  store.dispatch(orderDraftSaved({ values, step: "review", idempotencyKey: "key" }))
  return store
}

describe.each([
  ["signOut", signOut],
  ["expireSession", expireSession],
])("%s", (_name, createThunk) => {
  it("deletes the stored token", async () => {
    const { store, device } = await createTestStore()

    await store.dispatch(createThunk())

    expect(await device.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBeNull()
  })

  it("clears the cache", async () => {
    const { store } = await createTestStore()
    await store.dispatch(api.endpoints.getAccount.initiate()).unwrap()

    await store.dispatch(createThunk())

    expect(store.getState().api.queries).toEqual({})
  })

  it("removes an unfinished upload and its local copy", async () => {
    const { store, device } = await createTestStore({ isOnline: false })
    await store.dispatch(uploadFiles([device.files.selectFile("run.csv", "well,OD")]))

    await store.dispatch(createThunk())

    expect(selectUploads(store.getState())).toEqual([])
    expect(device.files.contents.size).toBe(0)
  })
})

describe("drafts", () => {
  it.each([
    ["a sign-out", signOut],
    ["an account deletion", endSession],
  ])("are cleared by %s", async (_description, createThunk) => {
    const store = await createStoreWithDrafts()

    await store.dispatch(createThunk())

    expect(JSON.stringify(store.getState())).not.toContain(DRAFT_TEXT)
  })

  it("are kept when the same user signs in after an expiry", async () => {
    const store = await createStoreWithDrafts()
    const expectedDrafts = selectDrafts(store.getState())
    await store.dispatch(expireSession())

    await store.dispatch(startSession({ token: "token-2", user: createUser() }))

    expect(selectDrafts(store.getState())).toEqual(expectedDrafts)
  })

  it("are cleared when another user signs in after an expiry", async () => {
    const store = await createStoreWithDrafts()
    await store.dispatch(expireSession())

    await store.dispatch(startSession({ token: "token-2", user: createUser({ id: "user-2" }) }))

    expect(JSON.stringify(store.getState())).not.toContain(DRAFT_TEXT)
  })
})
