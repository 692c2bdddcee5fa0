import { useTranslation } from "react-i18next"
import { useDebounce } from "use-debounce"

import { Button, Column, FieldError, Row } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"

import type { StepProps } from "./useOrderForm"
import type { useStepNavigation } from "./useStepNavigation"
import { useSubmitOrder } from "./useSubmitOrder"

interface FormFooterProps extends StepProps {
  steps: ReturnType<typeof useStepNavigation>
  idempotencyKey: string
}

/** Submit replaces Next, so it stays disabled for the second tap of a double tap on Next. */
const DOUBLE_TAP_INTERVAL_MS = 350

export function FormFooter({ form, steps, idempotencyKey }: FormFooterProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { submitOrder, submitError } = useSubmitOrder(form, idempotencyKey, steps.editStep)
  const { step, nextStep } = steps
  const [settledStep] = useDebounce(step, DOUBLE_TAP_INTERVAL_MS)

  return (
    <>
      {step === "review" && <FieldError message={submitError} />}
      <Row>
        {steps.hasPreviousStep && (
          <Button
            variant="secondary"
            label={t("lab.form.back")}
            accessibilityLabel={t("lab.form.backOneStep")}
            onPress={steps.goBack}
          />
        )}
        <Column isFlexible>
          {nextStep ? (
            <Button
              key="next"
              label={t(steps.isFromReview ? "lab.form.backToReview" : `lab.form.next.${nextStep}`)}
              isDisabled={step === "sequence" && form.design.parsed.error !== null}
              onPress={() => void steps.openNextStep()}
            />
          ) : (
            <Button
              key="submit"
              label={t("lab.form.submit")}
              isDisabled={!isOnline || step !== settledStep}
              onPress={submitOrder}
            />
          )}
        </Column>
      </Row>
    </>
  )
}
