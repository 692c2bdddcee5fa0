import { fitLineLength, mapTonesByIndex, splitLineSegments } from "./sequenceLayout"

describe("fitLineLength", () => {
  it.each([
    { width: 320, expected: 30 },
    { width: 319, expected: 20 },
    { width: 0, expected: 10 },
  ])("fits $expected letters of width 10 in $width points", ({ width, expected }) => {
    expect(fitLineLength(width, 10)).toBe(expected)
  })
})

describe("splitLineSegments", () => {
  const sequence = "AAAAAAAACATATGGGGGGGTTT"

  it("separates groups of 10 with a space", () => {
    expect(splitLineSegments(sequence, [], 0, 30)).toEqual([{ text: "AAAAAAAACA TATGGGGGGG TTT" }])
  })

  it("leaves the space inside a highlight plain", () => {
    const tones = mapTonesByIndex(sequence.length, [{ start: 9, end: 14, tone: "warning" }])

    expect(splitLineSegments(sequence, tones, 0, 20)).toEqual([
      { text: "AAAAAAAA" },
      { text: "CA", tone: "warning" },
      { text: " " },
      { text: "TATG", tone: "warning" },
      { text: "GGGGGG" },
    ])
  })

  it("clips a highlight that extends past the sequence", () => {
    const tones = mapTonesByIndex(sequence.length, [{ start: 23, end: 99, tone: "danger" }])

    expect(splitLineSegments(sequence, tones, 20, 20)).toEqual([
      { text: "TT" },
      { text: "T", tone: "danger" },
    ])
  })
})
