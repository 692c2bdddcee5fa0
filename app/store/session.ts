import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit"

import { api, type User } from "@/services/api"

export type AccessLevel = "guest" | "agreementPending" | User["role"]

type SessionState = {
  user: User | null
  /** The user whose session the server ended, and who owns the drafts that remain. */
  expiredUserId?: string
}

const initialState: SessionState = { user: null }

const isUserResponse = isAnyOf(
  api.endpoints.getAccount.matchFulfilled,
  api.endpoints.updateAccount.matchFulfilled,
  api.endpoints.acceptAgreement.matchFulfilled,
)

const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({ user }),
    signedOut: () => initialState,
    sessionExpired: ({ user }) => ({ user: null, expiredUserId: user?.id }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isUserResponse, (state, { payload: user }) => {
      if (state.user?.id !== user.id) return
      // Responses can arrive out of order, and an accepted agreement is never withdrawn.
      state.user = { ...user, agreedAt: user.agreedAt ?? state.user.agreedAt }
    })
  },
  selectors: {
    selectUser: ({ user }) => user,
    selectIsSessionExpired: ({ expiredUserId }) => expiredUserId !== undefined,
    selectAccessLevel({ user }): AccessLevel {
      if (user === null) return "guest"
      return user.agreedAt === null ? "agreementPending" : user.role
    },
  },
})

export const sessionReducer = sessionSlice.reducer
export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions
export const { selectUser, selectIsSessionExpired, selectAccessLevel } = sessionSlice.selectors
