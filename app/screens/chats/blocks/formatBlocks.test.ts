import { formatBlocks } from "./formatBlocks"

it("formats a table as tab-separated rows", () => {
  const content = { title: "Mutations", columns: ["Mutation", "Score"], rows: [["H15L", "+1.21"]] }

  expect(formatBlocks([{ type: "table", content }])).toBe("Mutations\nMutation\tScore\nH15L\t+1.21")
})

it("formats a sequence as FASTA", () => {
  const text = formatBlocks([
    {
      type: "sequence",
      content: { name: "H15L", sequence: "KVFG", seqType: "protein", highlights: [] },
    },
  ])

  expect(text).toBe(">H15L\nKVFG")
})

it("keeps list numbers and nesting, and omits next steps", () => {
  const text = formatBlocks([
    { type: "heading", content: "Plan" },
    {
      type: "list",
      content: {
        items: [
          { spans: [{ text: "Lyse" }], depth: 0, number: 1 },
          { spans: [{ text: "On ice" }], depth: 1 },
        ],
      },
    },
    { type: "steps", content: [{ kind: "question", label: "More" }] },
  ])

  expect(text).toBe("Plan\n\n1. Lyse\n  - On ice")
})
