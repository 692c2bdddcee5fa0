import { fireEventAsync, screen } from "@testing-library/react-native"

type Role = Parameters<typeof screen.findByRole>[0]

/** Waits until the control is enabled, since a press on a disabled one is silently ignored. */
export async function pressControl(role: Role, name?: string | RegExp): Promise<void> {
  // userEvent.press would sleep for 130 ms.
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }))
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name)
}

/** Replaces the text of the input labelled `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  const [input] = (await screen.findAllByLabelText(label)).filter(({ props }) => props.onChangeText)
  // userEvent.paste ends with a blur, which throws if the text has unmounted the input.
  await fireEventAsync.changeText(input, text)
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await fillField("E-mail", email)
  await fillField("Password", password)
  await pressButton("Sign in")
}
