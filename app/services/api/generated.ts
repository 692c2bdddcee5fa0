import { baseApi as api } from "./baseApi"
export const addTagTypes = [
  "Health",
  "Auth",
  "Account",
  "Devices",
  "Points",
  "Feedback",
  "Conversations",
  "Messages",
  "Drive",
  "Uploads",
  "Previews",
  "OrderOptions",
  "Orders",
  "Consultations",
] as const
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["Auth"],
      }),
      signInWithPassword: build.mutation<SignInWithPasswordApiResponse, SignInWithPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.passwordCredentials,
        }),
        invalidatesTags: ["Auth"],
      }),
      acceptAgreement: build.mutation<AcceptAgreementApiResponse, AcceptAgreementApiArg>({
        query: () => ({ url: `/auth/agree`, method: "POST" }),
        invalidatesTags: ["Account"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["Account"],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({ url: `/account`, method: "PATCH", body: queryArg.accountUpdate }),
        invalidatesTags: ["Account"],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceRegistration,
        }),
        invalidatesTags: ["Devices"],
      }),
      unregisterDevice: build.mutation<UnregisterDeviceApiResponse, UnregisterDeviceApiArg>({
        query: () => ({ url: `/devices`, method: "DELETE" }),
        invalidatesTags: ["Devices"],
      }),
      getPoints: build.query<GetPointsApiResponse, GetPointsApiArg>({
        query: (queryArg) => ({
          url: `/points`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Points"],
      }),
      createFeedback: build.mutation<CreateFeedbackApiResponse, CreateFeedbackApiArg>({
        query: (queryArg) => ({ url: `/feedback`, method: "POST", body: queryArg.newFeedback }),
        invalidatesTags: ["Feedback"],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Conversations"],
      }),
      createConversation: build.mutation<CreateConversationApiResponse, CreateConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          method: "POST",
          body: queryArg.newConversation,
        }),
        invalidatesTags: ["Conversations"],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: (queryArg) => ({ url: `/conversations/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Conversations"],
      }),
      renameConversation: build.mutation<RenameConversationApiResponse, RenameConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.conversationUpdate,
        }),
        invalidatesTags: ["Conversations"],
      }),
      deleteConversation: build.mutation<DeleteConversationApiResponse, DeleteConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Conversations"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.newMessage,
        }),
        invalidatesTags: ["Messages"],
      }),
      cancelMessage: build.mutation<CancelMessageApiResponse, CancelMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Messages"],
      }),
      streamMessage: build.query<StreamMessageApiResponse, StreamMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/stream`,
        }),
        providesTags: ["Messages"],
      }),
      stopMessage: build.mutation<StopMessageApiResponse, StopMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/stop`,
          method: "POST",
        }),
        invalidatesTags: ["Messages"],
      }),
      retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["Messages"],
      }),
      saveMessage: build.mutation<SaveMessageApiResponse, SaveMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/save`,
          method: "POST",
        }),
        invalidatesTags: ["Drive"],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
        query: (queryArg) => ({ url: `/files/uploads`, method: "POST", body: queryArg.newUpload }),
        invalidatesTags: ["Uploads"],
      }),
      getUpload: build.query<GetUploadApiResponse, GetUploadApiArg>({
        query: (queryArg) => ({ url: `/files/uploads/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Uploads"],
      }),
      appendUploadChunk: build.mutation<AppendUploadChunkApiResponse, AppendUploadChunkApiArg>({
        query: (queryArg) => ({
          url: `/files/uploads/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
          params: {
            offset: queryArg.offset,
          },
        }),
        invalidatesTags: ["Uploads"],
      }),
      cancelUpload: build.mutation<CancelUploadApiResponse, CancelUploadApiArg>({
        query: (queryArg) => ({
          url: `/files/uploads/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Uploads"],
      }),
      getStorageUsage: build.query<GetStorageUsageApiResponse, GetStorageUsageApiArg>({
        query: () => ({ url: `/files/usage` }),
        providesTags: ["Drive"],
      }),
      listFiles: build.query<ListFilesApiResponse, ListFilesApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          params: {
            folderId: queryArg.folderId,
            category: queryArg.category,
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Drive"],
      }),
      getFile: build.query<GetFileApiResponse, GetFileApiArg>({
        query: (queryArg) => ({ url: `/files/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Drive"],
      }),
      updateFile: build.mutation<UpdateFileApiResponse, UpdateFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.fileUpdate,
        }),
        invalidatesTags: ["Drive"],
      }),
      deleteFile: build.mutation<DeleteFileApiResponse, DeleteFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Drive"],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({ url: `/files/${encodeURIComponent(String(queryArg.id))}/content` }),
        providesTags: ["Drive"],
      }),
      getFilePreview: build.query<GetFilePreviewApiResponse, GetFilePreviewApiArg>({
        query: (queryArg) => ({ url: `/files/${encodeURIComponent(String(queryArg.id))}/preview` }),
        providesTags: ["Previews"],
      }),
      listFileLinks: build.query<ListFileLinksApiResponse, ListFileLinksApiArg>({
        query: (queryArg) => ({ url: `/files/${encodeURIComponent(String(queryArg.id))}/links` }),
        providesTags: ["Drive"],
      }),
      listFolders: build.query<ListFoldersApiResponse, ListFoldersApiArg>({
        query: (queryArg) => ({
          url: `/folders`,
          params: {
            parentId: queryArg.parentId,
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Drive"],
      }),
      createFolder: build.mutation<CreateFolderApiResponse, CreateFolderApiArg>({
        query: (queryArg) => ({ url: `/folders`, method: "POST", body: queryArg.newFolder }),
        invalidatesTags: ["Drive"],
      }),
      updateFolder: build.mutation<UpdateFolderApiResponse, UpdateFolderApiArg>({
        query: (queryArg) => ({
          url: `/folders/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.folderUpdate,
        }),
        invalidatesTags: ["Drive"],
      }),
      deleteFolder: build.mutation<DeleteFolderApiResponse, DeleteFolderApiArg>({
        query: (queryArg) => ({
          url: `/folders/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Drive"],
      }),
      listFolderLinks: build.query<ListFolderLinksApiResponse, ListFolderLinksApiArg>({
        query: (queryArg) => ({ url: `/folders/${encodeURIComponent(String(queryArg.id))}/links` }),
        providesTags: ["Drive"],
      }),
      getOrderOptions: build.query<GetOrderOptionsApiResponse, GetOrderOptionsApiArg>({
        query: () => ({ url: `/orders/options` }),
        providesTags: ["OrderOptions"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Orders"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({ url: `/orders`, method: "POST", body: queryArg.newOrder }),
        invalidatesTags: ["Orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Orders"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Orders"],
      }),
      listConsultations: build.query<ListConsultationsApiResponse, ListConsultationsApiArg>({
        query: (queryArg) => ({
          url: `/consults`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Consultations"],
      }),
      createConsultation: build.mutation<CreateConsultationApiResponse, CreateConsultationApiArg>({
        query: (queryArg) => ({ url: `/consults`, method: "POST", body: queryArg.newConsultation }),
        invalidatesTags: ["Consultations", "Points"],
      }),
      getConsultation: build.query<GetConsultationApiResponse, GetConsultationApiArg>({
        query: (queryArg) => ({ url: `/consults/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ["Consultations"],
      }),
      replyToConsultation: build.mutation<
        ReplyToConsultationApiResponse,
        ReplyToConsultationApiArg
      >({
        query: (queryArg) => ({
          url: `/consults/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.newConsultMessage,
        }),
        invalidatesTags: ["Consultations"],
      }),
      closeConsultation: build.mutation<CloseConsultationApiResponse, CloseConsultationApiArg>({
        query: (queryArg) => ({
          url: `/consults/${encodeURIComponent(String(queryArg.id))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["Consultations"],
      }),
      getStaffQueue: build.query<GetStaffQueueApiResponse, GetStaffQueueApiArg>({
        query: (queryArg) => ({
          url: `/staff/queue`,
          params: {
            kind: queryArg.kind,
            status: queryArg.status,
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Orders", "Consultations"],
      }),
      updateOrderTimeline: build.mutation<
        UpdateOrderTimelineApiResponse,
        UpdateOrderTimelineApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/orders/${encodeURIComponent(String(queryArg.id))}/timeline`,
          method: "POST",
          body: queryArg.timelineUpdate,
        }),
        invalidatesTags: ["Orders"],
      }),
      scheduleMeeting: build.mutation<ScheduleMeetingApiResponse, ScheduleMeetingApiArg>({
        query: (queryArg) => ({
          url: `/staff/consults/${encodeURIComponent(String(queryArg.id))}/schedule`,
          method: "POST",
          body: queryArg.meetingSchedule,
        }),
        invalidatesTags: ["Consultations"],
      }),
    }),
    overrideExisting: false,
  })
export { injectedRtkApi as generatedApi }
export type GetHealthApiResponse = /** status 200 OK */ Health
export type GetHealthApiArg = void
export type RequestCodeApiResponse = unknown
export type RequestCodeApiArg = {
  codeRequest: CodeRequest
}
export type VerifyCodeApiResponse = /** status 200 OK */ Session
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification
}
export type SignInWithPasswordApiResponse = /** status 200 OK */ Session
export type SignInWithPasswordApiArg = {
  passwordCredentials: PasswordCredentials
}
export type AcceptAgreementApiResponse = /** status 200 OK */ User
export type AcceptAgreementApiArg = void
export type SignOutApiResponse = unknown
export type SignOutApiArg = void
export type GetAccountApiResponse = /** status 200 OK */ User
export type GetAccountApiArg = void
export type UpdateAccountApiResponse = /** status 200 OK */ User
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate
}
export type DeleteAccountApiResponse = unknown
export type DeleteAccountApiArg = void
export type RegisterDeviceApiResponse = unknown
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration
}
export type UnregisterDeviceApiResponse = unknown
export type UnregisterDeviceApiArg = void
export type GetPointsApiResponse = /** status 200 OK */ PointsPage
export type GetPointsApiArg = {
  cursor?: string
  limit?: number
}
export type CreateFeedbackApiResponse = /** status 201 Created */ Feedback
export type CreateFeedbackApiArg = {
  newFeedback: NewFeedback
}
export type ListConversationsApiResponse = /** status 200 OK */ ConversationPage
export type ListConversationsApiArg = {
  query?: string
  cursor?: string
  limit?: number
}
export type CreateConversationApiResponse = /** status 201 Created */ Conversation
export type CreateConversationApiArg = {
  newConversation: NewConversation
}
export type GetConversationApiResponse = /** status 200 OK */ Conversation
export type GetConversationApiArg = {
  id: string
}
export type RenameConversationApiResponse = /** status 200 OK */ Conversation
export type RenameConversationApiArg = {
  id: string
  conversationUpdate: ConversationUpdate
}
export type DeleteConversationApiResponse = unknown
export type DeleteConversationApiArg = {
  id: string
}
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage
export type ListMessagesApiArg = {
  id: string
  cursor?: string
  limit?: number
}
export type SendMessageApiResponse = /** status 201 Created */ Turn
export type SendMessageApiArg = {
  id: string
  newMessage: NewMessage
}
export type CancelMessageApiResponse = unknown
export type CancelMessageApiArg = {
  id: string
}
export type StreamMessageApiResponse = /** status 200 OK */ Blob
export type StreamMessageApiArg = {
  id: string
}
export type StopMessageApiResponse = /** status 200 OK */ TurnResult
export type StopMessageApiArg = {
  id: string
}
export type RetryMessageApiResponse = /** status 201 Created */ Turn
export type RetryMessageApiArg = {
  id: string
}
export type SaveMessageApiResponse = /** status 201 Created */ FilePage
export type SaveMessageApiArg = {
  id: string
}
export type CreateUploadApiResponse = /** status 201 Created */ Upload
export type CreateUploadApiArg = {
  newUpload: NewUpload
}
export type GetUploadApiResponse = /** status 200 OK */ Upload
export type GetUploadApiArg = {
  id: string
}
export type AppendUploadChunkApiResponse = /** status 200 OK */ Upload
export type AppendUploadChunkApiArg = {
  id: string
  offset: number
  body: Blob
}
export type CancelUploadApiResponse = unknown
export type CancelUploadApiArg = {
  id: string
}
export type GetStorageUsageApiResponse = /** status 200 OK */ StorageUsage
export type GetStorageUsageApiArg = void
export type ListFilesApiResponse = /** status 200 OK */ FilePage
export type ListFilesApiArg = {
  folderId?: string
  category?: FileCategory
  query?: string
  cursor?: string
  limit?: number
}
export type GetFileApiResponse = /** status 200 OK */ DriveFile
export type GetFileApiArg = {
  id: string
}
export type UpdateFileApiResponse = /** status 200 OK */ DriveFile
export type UpdateFileApiArg = {
  id: string
  fileUpdate: FileUpdate
}
export type DeleteFileApiResponse = unknown
export type DeleteFileApiArg = {
  id: string
}
export type DownloadFileApiResponse = /** status 200 OK */ Blob
export type DownloadFileApiArg = {
  id: string
}
export type GetFilePreviewApiResponse = /** status 200 OK */ FilePreview
export type GetFilePreviewApiArg = {
  id: string
}
export type ListFileLinksApiResponse = /** status 200 OK */ FileLinkList
export type ListFileLinksApiArg = {
  id: string
}
export type ListFoldersApiResponse = /** status 200 OK */ FolderPage
export type ListFoldersApiArg = {
  parentId?: string
  query?: string
  cursor?: string
  limit?: number
}
export type CreateFolderApiResponse = /** status 201 Created */ Folder
export type CreateFolderApiArg = {
  newFolder: NewFolder
}
export type UpdateFolderApiResponse = /** status 200 OK */ Folder
export type UpdateFolderApiArg = {
  id: string
  folderUpdate: FolderUpdate
}
export type DeleteFolderApiResponse = unknown
export type DeleteFolderApiArg = {
  id: string
}
export type ListFolderLinksApiResponse = /** status 200 OK */ FileLinkList
export type ListFolderLinksApiArg = {
  id: string
}
export type GetOrderOptionsApiResponse = /** status 200 OK */ OrderOptions
export type GetOrderOptionsApiArg = void
export type ListOrdersApiResponse = /** status 200 OK */ OrderPage
export type ListOrdersApiArg = {
  status?: OrderStatus
  cursor?: string
  limit?: number
}
export type CreateOrderApiResponse = /** status 201 Created */ Order
export type CreateOrderApiArg = {
  newOrder: NewOrder
}
export type GetOrderApiResponse = /** status 200 OK */ Order
export type GetOrderApiArg = {
  id: string
}
export type CancelOrderApiResponse = /** status 200 OK */ Order
export type CancelOrderApiArg = {
  id: string
}
export type ListConsultationsApiResponse = /** status 200 OK */ ConsultationPage
export type ListConsultationsApiArg = {
  cursor?: string
  limit?: number
}
export type CreateConsultationApiResponse = /** status 201 Created */ Consultation
export type CreateConsultationApiArg = {
  newConsultation: NewConsultation
}
export type GetConsultationApiResponse = /** status 200 OK */ Consultation
export type GetConsultationApiArg = {
  id: string
}
export type ReplyToConsultationApiResponse = /** status 201 Created */ Consultation
export type ReplyToConsultationApiArg = {
  id: string
  newConsultMessage: NewConsultMessage
}
export type CloseConsultationApiResponse = /** status 200 OK */ Consultation
export type CloseConsultationApiArg = {
  id: string
}
export type GetStaffQueueApiResponse = /** status 200 OK */ StaffQueuePage
export type GetStaffQueueApiArg = {
  kind?: RequestKind
  status?: OrderStatus
  query?: string
  cursor?: string
  limit?: number
}
export type UpdateOrderTimelineApiResponse = /** status 200 OK */ Order
export type UpdateOrderTimelineApiArg = {
  id: string
  timelineUpdate: TimelineUpdate
}
export type ScheduleMeetingApiResponse = /** status 200 OK */ Consultation
export type ScheduleMeetingApiArg = {
  id: string
  meetingSchedule: MeetingSchedule
}
export type Health = {
  status: string
}
export type ErrorBody = {
  code: string
  message: string
}
export type CodeRequest = {
  email: string
}
export type Role = "researcher" | "staff"
export type Language = "zh" | "en"
export type User = {
  id: string
  email: string
  displayName: string
  org: string
  jobTitle: string
  role: Role
  language: Language
  pointsBalance: number
  agreedAt: string | null
  createdAt: string
}
export type Session = {
  token: string
  user: User
}
export type CodeVerification = {
  email: string
  code: string
  /** 8 characters to 72 bytes. */
  password?: string
}
export type PasswordCredentials = {
  email: string
  password: string
}
export type AccountUpdate = {
  displayName?: string
  org?: string
  jobTitle?: string
  language?: Language
}
export type DeviceRegistration = {
  token: string
}
export type PointsReason = "signup" | "chat" | "consult" | "admin"
export type PointsEntry = {
  id: string
  userId: string
  delta: number
  reason: PointsReason
  /** The assistant message or consultation id, otherwise empty. */
  refId: string
  /** Absent once the conversation is deleted. */
  conversationId?: string
  conversationTitle?: string
  toolCallCount?: number
  createdAt: string
}
export type PointsPage = {
  balance: number
  turnCostPoints: number
  toolCostPoints: number
  consultCostPoints: number
  items: PointsEntry[]
  nextCursor: string | null
}
export type Feedback = {
  id: string
  userId: string
  text: string
  screenshotFileId: string | null
  createdAt: string
}
export type NewFeedback = {
  text: string
  screenshotFileId?: string | null
  idempotencyKey?: string
}
export type Conversation = {
  id: string
  ownerId: string
  title: string
  /** A plain-text excerpt. */
  lastMessage: string
  lastMessageAt: string
  isAnswering: boolean
  queuedCount: number
}
export type ConversationPage = {
  items: Conversation[]
  nextCursor: string | null
}
export type NewConversation = {
  title?: string
  idempotencyKey?: string
}
export type ConversationUpdate = {
  title: string
}
export type MessageRole = "user" | "assistant"
export type HeadingBlock = {
  type: "heading"
  content: string
}
export type TextSpan = {
  text: string
  isBold?: boolean
  isItalic?: boolean
  isCode?: boolean
}
export type ParagraphBlock = {
  type: "paragraph"
  content: TextSpan[]
}
export type ListItem = {
  spans: TextSpan[]
  /** 0 at the top level. */
  depth: number
  /** Absent on a bullet item. */
  number?: number
}
export type ListContent = {
  items: ListItem[]
}
export type ListBlock = {
  type: "list"
  content: ListContent
}
export type TableContent = {
  title?: string
  columns: string[]
  rows: string[][]
}
export type TableBlock = {
  type: "table"
  content: TableContent
}
export type SeqType = "dna" | "protein"
export type SequenceRange = {
  start: number
  end: number
}
export type SequenceContent = {
  name: string
  sequence: string
  seqType: SeqType
  highlights: SequenceRange[]
}
export type SequenceBlock = {
  type: "sequence"
  content: SequenceContent
}
export type ChartThreshold = {
  value: number
  label: string
}
export type ChartContent = {
  title: string
  xLabel: string
  /** The x of the first value of a line chart, where x increases by 1. */
  xStart: number
  values: number[]
  threshold?: ChartThreshold
}
export type ChartBlock = {
  type: "chart"
  content: ChartContent
}
export type FileCategory = "structure" | "sequence" | "wetlab" | "document" | "image" | "other"
export type Attachment = {
  id: string
  name: string
  category: FileCategory
  sizeBytes: number
  /** The file can no longer be opened. */
  isDeleted: boolean
}
export type FileBlock = {
  type: "file"
  content: Attachment
}
export type NextStepKind = "question" | "order" | "consult"
export type OrderService = "synthesis" | "expression" | "purification"
export type NamedSequence = {
  name: string
  sequence: string
  seqType: SeqType
  /** On a structure chain with unresolved residues, the sequence including them. */
  fullSequence?: string
}
export type ConsultTopic =
  "ai_review" | "protocol" | "md_analysis" | "design_eval" | "troubleshooting"
export type NextStep = {
  kind: NextStepKind
  label: string
  /** The message to send, or the pre-filled question of a consultation. */
  question?: string
  service?: OrderService
  sequence?: NamedSequence
  topic?: ConsultTopic
}
export type StepsBlock = {
  type: "steps"
  content: NextStep[]
}
export type Block =
  | ({
      type: "heading"
    } & HeadingBlock)
  | ({
      type: "paragraph"
    } & ParagraphBlock)
  | ({
      type: "list"
    } & ListBlock)
  | ({
      type: "table"
    } & TableBlock)
  | ({
      type: "sequence"
    } & SequenceBlock)
  | ({
      type: "chart"
    } & ChartBlock)
  | ({
      type: "file"
    } & FileBlock)
  | ({
      type: "steps"
    } & StepsBlock)
export type ToolInputRow = {
  label: string
  value: string
  isMonospace: boolean
}
export type ToolCallStatus = "running" | "ok" | "error"
export type Confidence = "high" | "medium" | "low"
export type ToolCall = {
  id: string
  messageId: string
  /** The function name, which selects the icon and is never displayed. */
  tool: string
  title: string
  input: {
    [key: string]: unknown
  }
  inputRows: ToolInputRow[]
  status: ToolCallStatus
  outputSummary: string
  /** The method and its limits. */
  method: string
  confidence?: Confidence
  startedAt: string
  durationMs: number
}
export type MessageStatus = "queued" | "running" | "done" | "failed" | "cancelled"
export type FailureCode = "timeout" | "model_error" | "interrupted" | "insufficient_points"
export type Message = {
  id: string
  conversationId: string
  role: MessageRole
  /** On an assistant message, the message that it answers. */
  userMessageId?: string
  /** The text of a user message, or the Markdown prose of an answer. */
  text: string
  blocks: Block[]
  toolCalls: ToolCall[]
  attachmentFileIds: string[]
  attachments: Attachment[]
  status: MessageStatus
  failureCode?: FailureCode
  /** The user stopped the turn, which ended as done. */
  isStopped: boolean
  isRetried: boolean
  /** Localized remarks, such as a truncated file or a turn without tools. */
  notices: string[]
  pointsCharged: number
  createdAt: string
}
export type MessagePage = {
  items: Message[]
  nextCursor: string | null
}
export type Turn = {
  userMessage: Message
  assistantMessage: Message
}
export type NewMessage = {
  /** May be blank only with an attachment. */
  text: string
  attachmentFileIds?: string[]
  idempotencyKey?: string
}
export type TurnResult = {
  message: Message
  pointsBalance: number
}
export type DriveFile = {
  id: string
  ownerId: string
  folderId: string | null
  name: string
  category: FileCategory
  tags: string[]
  sizeBytes: number
  mime: string
  /** Deleted from the drive and kept, read-only, for a linked record. */
  isRetained: boolean
  createdAt: string
}
export type FilePage = {
  items: DriveFile[]
  nextCursor: string | null
}
export type Upload = {
  id: string
  offset: number
  file?: DriveFile
}
export type NewUpload = {
  name: string
  sizeBytes: number
  folderId?: string | null
  category?: FileCategory
  idempotencyKey?: string
}
export type StorageUsage = {
  usedBytes: number
  quotaBytes: number
  maxFileBytes: number
}
export type FileUpdate = {
  name?: string
  /** null moves the file to the root. */
  folderId?: string | null
  category?: FileCategory
  tags?: string[]
}
export type PreviewKind = "sequence" | "structure" | "table" | "text" | "image" | "none"
export type BackboneTrace = {
  chainId: string
  /** x, y and z of each point, in angstroms. */
  coordinates: number[]
}
export type LigandModel = {
  name: string
  elements: string[]
  /** x, y and z of each atom, in angstroms. */
  coordinates: number[]
  /** Pairs of 0-based atom indexes. */
  bonds: number[][]
}
export type StructurePreview = {
  title?: string
  chainCount: number
  residueCount: number
  resolutionAngstrom?: number
  traces: BackboneTrace[]
  ligands: LigandModel[]
}
export type FilePreview = {
  kind: PreviewKind
  /** One for each whole record or chain, never a truncated one. */
  sequences: NamedSequence[]
  structure?: StructurePreview
  table?: TableContent
  /** The start of a file in a text format. */
  text?: string
  /** The preview of this kind covers only a part of the file. */
  isTruncated: boolean
  isTextTruncated: boolean
  /** Why the file cannot be shown, localized. */
  problem?: string
}
export type RequestKind = "order" | "consultation"
export type FileLink = {
  fileId: string
  fileName: string
  kind: RequestKind
  recordId: string
  orderName?: string
  orderNumber?: string
  service?: OrderService
  topic?: ConsultTopic
}
export type FileLinkList = {
  items: FileLink[]
}
export type Folder = {
  id: string
  ownerId: string
  name: string
  parentId: string | null
  fileCount: number
  folderCount: number
}
export type FolderPage = {
  items: Folder[]
  nextCursor: string | null
}
export type NewFolder = {
  name: string
  parentId?: string | null
  idempotencyKey?: string
}
export type FolderUpdate = {
  name?: string
  /** null moves the folder to the root. */
  parentId?: string | null
}
export type OverhangType = "5prime" | "3prime" | "blunt"
export type Enzyme = {
  name: string
  site: string
  overhangType: OverhangType
  overhang: string
  typeIIS: boolean
}
export type HostType = "expression" | "cloning"
export type UsualRange = {
  default: number
  min: number
  max: number
  unit?: string
}
export type Host = {
  id: string
  name: string
  hostType: HostType
  temperatureC: UsualRange
  inducer: string
  inducerConc?: UsualRange
  hours: UsualRange
}
export type VectorSite = {
  enzyme: string
  nTerminalLength?: number
  cTerminalPeptide?: string
}
export type Vector = {
  id: string
  name: string
  promoter: string | null
  resistance: string
  inducer: string | null
  compatibleHosts: string[]
  /** Empty where the insert supplies its own ATG. */
  nTerminalPeptide: string
  signalPeptideLength?: number
  /** The single cutters of the cloning region, 5′ to 3′. */
  sites: VectorSite[]
}
export type NumberRange = {
  min: number
  max: number
}
export type ConditionLimits = {
  temperatureC: NumberRange
  hours: NumberRange
}
export type LocalizedText = {
  en: string
  zh: string
}
export type LabeledOption = {
  id: string
  label: LocalizedText
}
export type PurificationMethod = {
  id: string
  label: LocalizedText
  requiredTag?: string
}
export type ServiceOptions = {
  defaultHost: string
  defaultVector: string
  usualDays: number
  amounts: string[]
  amountRangeMg?: NumberRange
  formats: LabeledOption[]
}
export type ServiceTable = {
  synthesis: ServiceOptions
  expression: ServiceOptions
  purification: ServiceOptions
}
export type OrderOptions = {
  enzymes: Enzyme[]
  hosts: Host[]
  vectors: Vector[]
  featureMotifs: {
    [key: string]: string
  }
  hardLimits: ConditionLimits
  inducers: LabeledOption[]
  purificationMethods: PurificationMethod[]
  purificationTags: LabeledOption[]
  buffers: string[]
  purityTargetsPct: number[]
  services: ServiceTable
}
export type OrderStatus =
  "submitted" | "accepted" | "in_progress" | "shipped" | "completed" | "cancelled"
export type OrderSummary = {
  id: string
  orderNumber: string
  name: string
  service: OrderService
  seqType: SeqType
  sequenceLength: number
  status: OrderStatus
  deadline: string
  createdAt: string
}
export type OrderPage = {
  items: OrderSummary[]
  nextCursor: string | null
}
export type Requester = {
  displayName: string
  org: string
  email: string
}
export type ExpressionConditions = {
  temperatureC: number
  inducer: string
  /** A number and its unit (0.5 mM), empty without an inducer. */
  inducerConc: string
  hours: number
}
export type Purification = {
  method: string
  tag: string
  buffer: string
  purityTargetPct: number
}
export type Delivery = {
  /** One of the amounts of the service, or milligrams (2.5 mg) within its amountRangeMg. */
  amount: string
  format: string
  deadline: string
  address?: string
  notes?: string
}
export type TimelineEntry = {
  status: OrderStatus
  note: string
  at: string
}
export type Order = {
  id: string
  ownerId: string | null
  requester?: Requester
  orderNumber: string
  /** May be empty. */
  name: string
  service: OrderService
  sequence: string
  seqType: SeqType
  host: string
  vector: string
  sites: string[]
  optimizesCodons: boolean
  keepsCTerminalTag: boolean
  expressionConditions?: ExpressionConditions
  purification?: Purification
  delivery: Delivery
  attachmentFileIds: string[]
  attachments: Attachment[]
  status: OrderStatus
  timeline: TimelineEntry[]
  createdAt: string
}
export type NewOrder = {
  service: OrderService
  name?: string
  /** Letter case, whitespace and one FASTA header are ignored. */
  sequence: string
  seqType: SeqType
  /** A host id, or other with a description in delivery.notes. */
  host: string
  /** A vector id, or other with a description in delivery.notes. */
  vector: string
  /** Empty, or the 5′ enzyme, the 3′ enzyme, then enzymes to avoid. */
  sites?: string[]
  optimizesCodons?: boolean
  keepsCTerminalTag?: boolean
  expressionConditions?: ExpressionConditions
  purification?: Purification
  delivery: Delivery
  attachmentFileIds?: string[]
  idempotencyKey?: string
}
export type ConsultMode = "message" | "meeting"
export type ConsultStatus = "open" | "answered" | "scheduled" | "closed"
export type ConsultationSummary = {
  id: string
  topic: ConsultTopic
  mode: ConsultMode
  status: ConsultStatus
  /** An excerpt. */
  question: string
  meetingAt: string | null
  /** The last message is from the user. */
  needsReply: boolean
  updatedAt: string
  createdAt: string
}
export type ConsultationPage = {
  items: ConsultationSummary[]
  nextCursor: string | null
}
export type AuthorRole = "user" | "staff"
export type ConsultMessage = {
  id: string
  consultationId: string
  authorRole: AuthorRole
  text: string
  createdAt: string
}
export type Consultation = {
  id: string
  ownerId: string
  requester?: Requester
  topic: ConsultTopic
  mode: ConsultMode
  status: ConsultStatus
  preferredSlots: string[]
  meetingAt: string | null
  meetingLink: string | null
  attachmentFileIds: string[]
  attachments: Attachment[]
  /** Oldest first. The first is the question. */
  messages: ConsultMessage[]
  createdAt: string
}
export type NewConsultation = {
  topic: ConsultTopic
  mode: ConsultMode
  question: string
  /** For a meeting, all in the future and one at least 24 hours ahead. */
  preferredSlots?: string[]
  attachmentFileIds?: string[]
  idempotencyKey?: string
}
export type NewConsultMessage = {
  text: string
  idempotencyKey?: string
}
export type StaffQueueItem = {
  id: string
  kind: RequestKind
  requester?: Requester
  order?: OrderSummary
  consultation?: ConsultationSummary
  createdAt: string
}
export type StaffQueuePage = {
  orderCount: number
  consultationCount: number
  items: StaffQueueItem[]
  nextCursor: string | null
}
export type TimelineUpdate = {
  status?: OrderStatus
  note?: string
  idempotencyKey?: string
}
export type MeetingSchedule = {
  meetingAt: string
  /** An https URL. */
  meetingLink: string
}
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignInWithPasswordMutation,
  useAcceptAgreementMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useRegisterDeviceMutation,
  useUnregisterDeviceMutation,
  useGetPointsQuery,
  useLazyGetPointsQuery,
  useCreateFeedbackMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useCreateConversationMutation,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useRenameConversationMutation,
  useDeleteConversationMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useCancelMessageMutation,
  useStreamMessageQuery,
  useLazyStreamMessageQuery,
  useStopMessageMutation,
  useRetryMessageMutation,
  useSaveMessageMutation,
  useCreateUploadMutation,
  useGetUploadQuery,
  useLazyGetUploadQuery,
  useAppendUploadChunkMutation,
  useCancelUploadMutation,
  useGetStorageUsageQuery,
  useLazyGetStorageUsageQuery,
  useListFilesQuery,
  useLazyListFilesQuery,
  useGetFileQuery,
  useLazyGetFileQuery,
  useUpdateFileMutation,
  useDeleteFileMutation,
  useDownloadFileQuery,
  useLazyDownloadFileQuery,
  useGetFilePreviewQuery,
  useLazyGetFilePreviewQuery,
  useListFileLinksQuery,
  useLazyListFileLinksQuery,
  useListFoldersQuery,
  useLazyListFoldersQuery,
  useCreateFolderMutation,
  useUpdateFolderMutation,
  useDeleteFolderMutation,
  useListFolderLinksQuery,
  useLazyListFolderLinksQuery,
  useGetOrderOptionsQuery,
  useLazyGetOrderOptionsQuery,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useCancelOrderMutation,
  useListConsultationsQuery,
  useLazyListConsultationsQuery,
  useCreateConsultationMutation,
  useGetConsultationQuery,
  useLazyGetConsultationQuery,
  useReplyToConsultationMutation,
  useCloseConsultationMutation,
  useGetStaffQueueQuery,
  useLazyGetStaffQueueQuery,
  useUpdateOrderTimelineMutation,
  useScheduleMeetingMutation,
} = injectedRtkApi
