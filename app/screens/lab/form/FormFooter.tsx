import { useTranslation } from "react-i18next"

import { Button, Column, FieldError, Row } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"

import type { StepProps } from "./useOrderForm"
import type { useStepNavigation } from "./useStepNavigation"
import { useSubmitOrder } from "./useSubmitOrder"

interface FormFooterProps extends StepProps {
  steps: ReturnType<typeof useStepNavigation>
  idempotencyKey: string
}

export function FormFooter({ form, steps, idempotencyKey }: FormFooterProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { submitOrder, submitError } = useSubmitOrder(form, idempotencyKey, steps.editStep)
  const { step, nextStep } = steps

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
              isDisabled={!isOnline}
              onPress={submitOrder}
            />
          )}
        </Column>
      </Row>
    </>
  )
}
