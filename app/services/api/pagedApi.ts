import type * as Schema from "./generated"
import { generatedApi } from "./generated"
import type { ApiRequest } from "./sendRequest"

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/** The empty string requests the first page. */
type Cursor = string
type Filter<Arguments> = Omit<Arguments, "cursor">

const infiniteQueryOptions = {
  initialPageParam: "",
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
}

function createPageRequest(url: string, cursor: Cursor, filter?: object): ApiRequest {
  return { url, params: { ...filter, cursor: cursor || undefined } }
}

/**
 * An infinite query for each list, which the code generator cannot emit. A refetch requests the
 * loaded pages in order with fresh cursors, so no item is repeated or skipped.
 */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    pointsPages: build.infiniteQuery<Schema.PointsPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => createPageRequest("/points", pageParam),
      providesTags: ["Points"],
    }),
    conversationPages: build.infiniteQuery<
      Schema.ConversationPage,
      Filter<Schema.ListConversationsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => createPageRequest("/conversations", pageParam, queryArg),
      providesTags: ["Conversations"],
    }),
    messagePages: build.infiniteQuery<Schema.MessagePage, { id: string }, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/conversations/${encodeURIComponent(queryArg.id)}/messages`, pageParam),
      providesTags: (_result, _error, { id }) => [{ type: "Messages", id }],
    }),
    filePages: build.infiniteQuery<Schema.FilePage, Filter<Schema.ListFilesApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => createPageRequest("/files", pageParam, queryArg),
      providesTags: ["Drive"],
    }),
    folderPages: build.infiniteQuery<Schema.FolderPage, Filter<Schema.ListFoldersApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => createPageRequest("/folders", pageParam, queryArg),
      providesTags: ["Drive"],
    }),
    orderPages: build.infiniteQuery<Schema.OrderPage, Filter<Schema.ListOrdersApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => createPageRequest("/orders", pageParam, queryArg),
      providesTags: ["Orders"],
    }),
    consultationPages: build.infiniteQuery<Schema.ConsultationPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => createPageRequest("/consults", pageParam),
      providesTags: ["Consultations"],
    }),
    staffQueuePages: build.infiniteQuery<
      Schema.StaffQueuePage,
      Filter<Schema.GetStaffQueueApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => createPageRequest("/staff/queue", pageParam, queryArg),
      providesTags: ["Orders", "Consultations"],
    }),
  }),
})

export const {
  usePointsPagesInfiniteQuery,
  useConversationPagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
  useFilePagesInfiniteQuery,
  useFolderPagesInfiniteQuery,
  useOrderPagesInfiniteQuery,
  useConsultationPagesInfiniteQuery,
  useStaffQueuePagesInfiniteQuery,
} = pagedApi
