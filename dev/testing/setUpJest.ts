import "react-native-gesture-handler/jestSetup"
import "./installFakeNetwork"

import AsyncStorage from "@react-native-async-storage/async-storage"
import { configure } from "@testing-library/react-native"

import { i18n } from "@/i18n"
import { apiClient, setAuthToken } from "@/services/api/client"

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./fakeBottomSheet"))
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }))
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }))
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }))
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
// FlashList renders only the rows that it has measured, and Jest has no layout.
jest.mock("@shopify/flash-list", () => ({
  ...jest.requireActual("@shopify/flash-list"),
  FlashList: jest.requireActual("./FakeFlashList").FakeFlashList,
}))

configure({ asyncUtilTimeout: 15_000 })
apiClient.setBaseURL("http://api.test")

beforeEach(async () => {
  setAuthToken(null)
  await AsyncStorage.clear()
  await i18n.changeLanguage("en")
})
