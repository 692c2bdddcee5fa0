import { fireEventAsync, screen, userEvent } from "@testing-library/react-native"

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }))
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
