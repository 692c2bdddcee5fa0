import { skipToken } from "@reduxjs/toolkit/query"
import { useTranslation } from "react-i18next"

import { Text } from "@/components"
import { QueryPlaceholder } from "@/containers/QueryView"
import type { ScreenProps } from "@/navigators/routes"
import { useGetFilePreviewQuery, useGetOrderOptionsQuery } from "@/services/api"
import { orderApi } from "@/services/api/orderApi"

import { DraftResolver } from "./form/DraftResolver"
import { NewOrderPage } from "./form/NewOrderPage"
import { ServiceList } from "./ServiceList"

/** Loads what the form depends on and asks for the service when the route names none. */
export function OrderFormScreen({ route, navigation }: ScreenProps<"OrderForm">) {
  const { t } = useTranslation()
  const { prefill } = route.params
  const optionsQuery = useGetOrderOptionsQuery()
  const orderQuery = orderApi.useGetOrderQuery(
    prefill?.kind === "order" ? { id: prefill.orderId } : skipToken,
  )
  const service = orderQuery.currentData?.service ?? route.params.service
  const previewQuery = useGetFilePreviewQuery(
    prefill?.kind === "file" && !service ? { id: prefill.file.id } : skipToken,
  )

  if (!optionsQuery.data || (prefill?.kind === "order" && !orderQuery.currentData)) {
    return (
      <NewOrderPage>
        <QueryPlaceholder query={optionsQuery.data ? orderQuery : optionsQuery} />
      </NewOrderPage>
    )
  }
  if (!service) {
    const sequences =
      prefill?.kind === "sequence" ? [prefill.sequence] : (previewQuery.data?.sequences ?? [])
    return (
      <NewOrderPage>
        <Text role="heading" variant="title">
          {t("lab.serviceChoice.title")}
        </Text>
        <ServiceList
          isProtein={
            sequences.length > 0 && sequences.every(({ seqType }) => seqType === "protein")
          }
          onSelect={(selectedService) => navigation.setParams({ service: selectedService })}
        />
      </NewOrderPage>
    )
  }
  return (
    <DraftResolver
      key={service}
      service={service}
      options={optionsQuery.data}
      prefill={prefill}
      previousOrder={orderQuery.currentData}
    />
  )
}
