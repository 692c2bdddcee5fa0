import { randomBytes, randomUUID } from "node:crypto"

import type { Session, User } from "@/services/api"
import testAccounts from "@dev/testAccounts.json"

import { ApiClient } from "./ApiClient"

export type Account = Session & { email: string; password: string; api: ApiClient }

const guestApi = new ApiClient()

export function createEmail(): string {
  return `mei.${randomBytes(4).toString("hex")}@example.edu`
}

/** Returns the code that the fake mailer last sent to `email`. */
export async function getEmailCode(email: string): Promise<string> {
  const { code } = await guestApi.get<{ code: string }>(
    `/dev/codes?email=${encodeURIComponent(email)}`,
  )
  return code
}

export async function setBalance({ email }: Account, balance: number): Promise<void> {
  await guestApi.post("/dev/balance", { email, balance })
}

/** Creates an account that has no profile and has not accepted the agreement. */
export async function createAccount(): Promise<Account> {
  const credentials = { email: createEmail(), password: randomUUID() }
  await guestApi.post("/auth/code/request", { email: credentials.email })
  const code = await getEmailCode(credentials.email)
  const session = await guestApi.post<Session>("/auth/code/verify", { ...credentials, code })
  return { ...credentials, ...session, api: new ApiClient(session.token) }
}

export async function createResearcher(): Promise<Account> {
  const account = await createAccount()
  await account.api.post("/auth/agree")
  const profile = { displayName: "Mei Lin", org: "Example University", jobTitle: "Postdoc" }
  return { ...account, user: await account.api.patch<User>("/account", profile) }
}

export async function signInStaff(): Promise<Account> {
  const staffAccount = testAccounts.find(({ role }) => role === "staff")
  if (!staffAccount) throw new Error('dev/testAccounts.json has no account with role "staff"')
  const credentials = { email: staffAccount.email, password: staffAccount.password }
  const session = await guestApi.post<Session>("/auth/password", credentials)
  return { ...credentials, ...session, api: new ApiClient(session.token) }
}
