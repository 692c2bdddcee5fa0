import { screen, waitFor } from "@testing-library/react-native"

import type { OrderService } from "@/services/api"
import { GFP_DNA, GFP_PROTEIN } from "@dev/fixtures/orders"
import { fillField, pressButton } from "@dev/testing/interactions"
import { advanceSteps, renderOrderForm, selectOption } from "@dev/testing/orderForm"

async function openStep(service: OrderService, stepNumber: number, text = `>gfp\n${GFP_DNA}`) {
  const app = await renderOrderForm({ service })
  await fillField("Sequence", text)
  await advanceSteps(stepNumber - 1)
  return app
}

const getNextButton = () => screen.getByRole("button", { name: /^Next: / })

describe("sequence step", () => {
  it("highlights an invalid character and blocks the step", async () => {
    await openStep("synthesis", 1, `${GFP_DNA.slice(0, 46)}Z${GFP_DNA.slice(47)}`)

    expect(screen.getByRole("button", { name: "Z at 47" })).toBeOnTheScreen()
    expect(screen.getByTestId("sequence-highlight-danger")).toHaveTextContent("Z")
    expect(getNextButton()).toBeDisabled()
  })

  it("pages through 10,000 invalid characters", async () => {
    await openStep("synthesis", 1, "Z".repeat(10_000))

    await pressButton("9,994 more")

    expect(screen.getAllByRole("button", { name: /^Z at / })).toHaveLength(6)
    expect(screen.getByRole("button", { name: "Z at 7" })).toBeOnTheScreen()
  })

  it("converts RNA with one tap", async () => {
    await openStep("synthesis", 1, GFP_DNA.replaceAll("T", "U"))

    await pressButton("Replace U with T")

    expect(screen.getByLabelText("Sequence")).toHaveDisplayValue(GFP_DNA)
    await waitFor(() => expect(getNextButton()).toBeEnabled())
  })

  it("refuses a 5 MB paste and keeps the previous text", async () => {
    await openStep("synthesis", 1, GFP_DNA)

    await fillField("Sequence", "A".repeat(5_000_000))

    expect(screen.getByText("That text is too large for an order")).toBeOnTheScreen()
    expect(screen.getByLabelText("Sequence")).toHaveDisplayValue(GFP_DNA)
  })

  it("takes a protein from synthesis to an expression order", async () => {
    await openStep("synthesis", 1, GFP_PROTEIN)

    await pressButton("Order protein expression")

    expect(await screen.findByText("Step 1 of 6 · Draft saved")).toBeOnTheScreen()
    expect(getNextButton()).toBeEnabled()
  })
})

describe("later steps", () => {
  it("warns of a cut without blocking the step", async () => {
    await openStep("expression", 3)
    await selectOption("5′ end", /^NdeI/)

    expect(screen.getByText("NdeI also cuts inside your sequence")).toBeOnTheScreen()
    expect(getNextButton()).toBeEnabled()
  })

  it("replaces a site that cuts with the suggested one", async () => {
    await openStep("expression", 3)
    await selectOption("5′ end", /^NdeI/)

    await pressButton("Use BamHI")

    expect(screen.getByText("BamHI does not cut your sequence")).toBeOnTheScreen()
  })

  it("clears the error that blocked a step when its field is corrected", async () => {
    await openStep("expression", 4)
    await fillField("Temperature", "95")
    await advanceSteps(1)
    await screen.findByText("Enter a number from 4 to 45.")

    await fillField("Temperature", "25")

    expect(screen.queryByText("Enter a number from 4 to 45.")).not.toBeOnTheScreen()
  })

  it("returns to Review after editing a section", async () => {
    await openStep("expression", 6)

    await pressButton("Edit Expression")
    await fillField("Temperature", "18,5")
    await pressButton("Back to review")

    expect(screen.getByText("18.5 °C · 16 h")).toBeOnTheScreen()
  })

  it("goes back one step on the back action", async () => {
    await openStep("synthesis", 3)

    await pressButton("Back one step")

    expect(screen.getByRole("heading", { name: "Host and vector" })).toBeOnTheScreen()
  })
})

describe("submission", () => {
  it.each([
    ["synthesis", 5],
    ["expression", 6],
    ["purification", 7],
  ] as const)("submits an order for %s in %i steps and opens it", async (service, stepCount) => {
    const { fakeApi, store } = await openStep(service, stepCount)

    await pressButton("Submit order")

    expect(await screen.findByRole("button", { name: "Cancel order" })).toBeOnTheScreen()
    expect(fakeApi.orders.orders).toMatchObject([{ service, name: "gfp", sequence: GFP_DNA }])
    expect(store.getState().orderDrafts).toEqual({})
  })

  it("asks for notification permission only after the order", async () => {
    const { device } = await openStep("synthesis", 5)
    expect(device.notifications.permission).toBe("undetermined")

    await pressButton("Submit order")

    await waitFor(() => expect(device.notifications.permission).toBe("granted"))
  })

  it("shows the server's refusal and keeps the draft", async () => {
    const { fakeApi, store } = await openStep("synthesis", 5)
    fakeApi.refuseRoute("POST /orders", { message: "The deadline is in the past." })

    await pressButton("Submit order")

    expect(await screen.findByText("The deadline is in the past.")).toBeOnTheScreen()
    expect(store.getState().orderDrafts).toHaveProperty("synthesis")
  })

  it("is disabled offline", async () => {
    const { setOnline } = await openStep("synthesis", 5)
    await screen.findByRole("button", { name: "Submit order", disabled: false })

    await setOnline(false)

    expect(screen.getByRole("button", { name: "Submit order" })).toBeDisabled()
  })
})
