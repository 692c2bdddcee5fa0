import { memo } from "react"

import { Column } from "@/components"
import type { Message } from "@/services/api"

import { AnswerBlock } from "../blocks/AnswerBlock"
import { ToolCard } from "../tools/ToolCard"

export const AnswerContent = memo(function AnswerContent({
  toolCalls,
  blocks,
}: Pick<Message, "toolCalls" | "blocks">) {
  return (
    <>
      {toolCalls.length > 0 && (
        <Column>
          {toolCalls.map((call) => (
            <ToolCard key={call.id} call={call} />
          ))}
        </Column>
      )}
      {blocks.map((block, index) => (
        <AnswerBlock key={index} block={block} />
      ))}
    </>
  )
})
