import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { deviceLanguage, type Language } from "@/i18n"
import type { ThemePreference } from "@/theme"

/** Settings of this phone, which outlast a session. */
export type Preferences = {
  /** null follows the phone's language. */
  language: Language | null
  theme: ThemePreference
  areNotificationsEnabled: boolean
}

const initialState: Preferences = { language: null, theme: "system", areNotificationsEnabled: true }

const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectLanguage: ({ language }) => language ?? deviceLanguage },
})

export const preferencesReducer = preferencesSlice.reducer
export const { preferencesChanged } = preferencesSlice.actions
export const { selectLanguage } = preferencesSlice.selectors
export const selectPreferences = preferencesSlice.selectSlice
