import { Text } from "@/components"
import type { TextSpan } from "@/services/api"
import { createStyles } from "@/theme"

export function RichText({ spans, hasCursor }: { spans: TextSpan[]; hasCursor?: boolean }) {
  const styles = useStyles()

  return (
    <Text>
      {spans.map(({ text, isBold, isItalic, isCode }, index) =>
        isBold || isItalic || isCode ? (
          <Text
            key={index}
            variant={isCode ? "mono" : undefined}
            weight={isBold ? "semiBold" : undefined}
            isItalic={isItalic}
            style={isCode && styles.code}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {hasCursor && (
        <Text aria-hidden color="accent">
          {"\u00a0●"}
        </Text>
      )}
    </Text>
  )
}

const useStyles = createStyles(({ colors }) => ({
  code: { backgroundColor: colors.field },
}))
