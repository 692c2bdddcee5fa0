import type { User } from "@/services/api"
import { useAppSelector } from "@/store/hooks"
import { selectUser } from "@/store/session"

export function useUser(): User | null {
  return useAppSelector(selectUser)
}
