import { useState } from "react"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import {
  Callout,
  ConfirmationSheet,
  ListRow,
  type SheetVisibilityProps,
  Text,
  useToast,
} from "@/components"
import { getErrorMessage, useDeleteAccountMutation, useListOrdersQuery } from "@/services/api"
import { useAppDispatch } from "@/store/hooks"
import { endSession } from "@/store/sessionThunks"

/** Queries the orders that the lab has accepted and not yet shipped. */
function useActiveOrders(isEnabled: boolean) {
  const queries = [
    useListOrdersQuery({ status: "accepted" }, { skip: !isEnabled }),
    useListOrdersQuery({ status: "in_progress" }, { skip: !isEnabled }),
  ]
  return {
    orderNumbers: queries
      .flatMap(({ data }) => data?.items ?? [])
      .map((order) => order.orderNumber),
    isFetching: queries.some((query) => query.isFetching),
    isError: queries.some((query) => query.isError),
  }
}

export function DeleteAccountSheet({ isOpen, onClose }: SheetVisibilityProps) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const { orderNumbers, isFetching, isError } = useActiveOrders(isOpen)
  const [deleteAccount, { error, reset }] = useDeleteAccountMutation()
  const [isAcknowledged, setIsAcknowledged] = useState(false)

  function closeSheet() {
    setIsAcknowledged(false)
    reset()
    onClose()
  }

  async function confirmDeletion() {
    const result = await deleteAccount()
    if (result.error) return
    showToast(t("me.account.deleted"))
    await dispatch(endSession())
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon={Trash}
      title={t("me.account.deleteTitle")}
      message={t("me.account.deleteMessage")}
      cancelLabel={t("common.keep")}
      confirmLabel={t("me.account.confirmDelete")}
      isConfirmDisabled={!isAcknowledged || isFetching}
      error={error && getErrorMessage(error)}
      onConfirm={confirmDeletion}
    >
      <Text color="muted">{t("me.account.deleteOrders")}</Text>
      {(isError || orderNumbers.length > 0) && (
        <Callout
          tone="warning"
          title={
            isError
              ? t("me.account.ordersUnknown")
              : t("me.account.activeOrders", {
                  count: orderNumbers.length,
                  orderNumbers: orderNumbers.join(", "),
                })
          }
          message={t("me.account.undeliverable")}
        />
      )}
      <ListRow
        title={t("me.account.acknowledge")}
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </ConfirmationSheet>
  )
}
