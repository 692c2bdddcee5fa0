import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { Attachment, ConsultTopic, NamedSequence, OrderService } from "@/services/api"

export type TabRoutes = {
  Chats: undefined
  Drive: undefined
  Lab: undefined
  Experts: undefined
  Me: undefined
}

export type OrderPrefill =
  | { kind: "sequence"; sequence: NamedSequence }
  | { kind: "file"; file: Attachment }
  | { kind: "order"; orderId: string }

export type StackRoutes = {
  // Guests
  SignIn: undefined
  NewPassword: { purpose: "createAccount" | "resetPassword"; email: string }

  // New accounts
  AcceptAgreement: undefined

  // Researchers
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Chat: { conversationId?: string; draftText?: string; attachment?: Attachment }
  Folder: { folderId: string; name: string }
  OrderForm: { service?: OrderService; prefill?: OrderPrefill }
  OrderDetail: { orderId: string }
  ConsultForm: { topic?: ConsultTopic; question?: string; attachments?: Attachment[] }
  ConsultThread: { consultationId: string }
  Profile: undefined
  Points: undefined
  Agreement: undefined
  Feedback: { text?: string }
  Settings: undefined
  Account: undefined

  // Staff
  StaffQueue: undefined
  StaffOrder: { orderId: string }
  StaffConsult: { consultationId: string }

  // Researchers and staff
  FileDetail: { fileId: string }
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<"Tabs">
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
