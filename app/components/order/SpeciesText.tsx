import { Text, type TextProps } from "@/components"

/** An abbreviated binomial, such as "E. coli". The group makes `split` keep it at odd indexes. */
const SPECIES_NAME = /\b([A-Z]\. [a-z]{3,})/

/** Text with its species names in italics. */
export function SpeciesText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props}>
      {children.split(SPECIES_NAME).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} isItalic>
            {part}
          </Text>
        ),
      )}
    </Text>
  )
}
