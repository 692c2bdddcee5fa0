import { useState } from "react"
import { randomUUID } from "expo-crypto"
import { useNavigation } from "@react-navigation/native"
import CornerDownRight from "lucide-react-native/icons/corner-down-right"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import GraduationCap from "lucide-react-native/icons/graduation-cap"

import { Chip, Row, triggerHaptic } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Message, NextStep } from "@/services/api"
import { sendMessage } from "@/store/chatTurns"
import { useAppDispatch } from "@/store/hooks"

import { useAnswerExport } from "../useAnswerExport"
import { useRunRequest } from "../useRunRequest"

const STEP_ICONS = { question: CornerDownRight, order: FlaskConical, consult: GraduationCap }

export function NextSteps({ message, steps }: { message: Message; steps: NextStep[] }) {
  return (
    <Row isWrapping>
      {steps.map((step, index) => (
        <NextStepChip key={index} message={message} step={step} />
      ))}
    </Row>
  )
}

function NextStepChip({ message, step }: { message: Message; step: NextStep }) {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const runRequest = useRunRequest()
  const isOnline = useIsOnline()
  const { askExpert } = useAnswerExport(message.id)
  // The key changes only after a success, so that a press after a lost response is not billed twice.
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID)

  async function sendQuestion() {
    triggerHaptic()
    await dispatch(
      sendMessage(message.conversationId, { text: step.question || step.label, idempotencyKey }),
    )
    setIdempotencyKey(randomUUID())
  }

  function runStep() {
    switch (step.kind) {
      case "question":
        return runRequest(sendQuestion)
      case "order":
        return navigation.navigate("OrderForm", {
          service: step.service,
          prefill: step.sequence && { kind: "sequence", sequence: step.sequence },
        })
      case "consult":
        return askExpert(step)
    }
  }

  return (
    <Chip
      icon={STEP_ICONS[step.kind]}
      label={step.label}
      maxLineCount={3}
      isDisabled={!isOnline && step.kind !== "order"}
      onPress={runStep}
    />
  )
}
