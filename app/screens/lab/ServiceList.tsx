import { useTranslation } from "react-i18next"

import { ListGroup, ListRow } from "@/components"
import { ServiceIcon } from "@/components/order"
import { ORDER_SERVICES } from "@/domain/orderSteps"
import type { OrderService } from "@/services/api"

interface ServiceListProps {
  onSelect: (service: OrderService) => void
  /** Disables synthesis, which takes only DNA. */
  isProtein?: boolean
}

export function ServiceList({ onSelect, isProtein }: ServiceListProps) {
  const { t } = useTranslation()

  return (
    <ListGroup>
      {ORDER_SERVICES.map((service) => {
        const isDisabled = isProtein && service === "synthesis"
        return (
          <ListRow
            key={service}
            title={t(`order.services.${service}`)}
            subtitle={t(`lab.serviceChoice.${isDisabled ? "needsDna" : service}`)}
            leading={<ServiceIcon service={service} />}
            isDisabled={isDisabled}
            onPress={() => onSelect(service)}
          />
        )
      })}
    </ListGroup>
  )
}
