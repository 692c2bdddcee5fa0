import { pagedApi } from "./pagedApi"

export const driveApi = pagedApi.enhanceEndpoints({
  endpoints: {
    // Invalidating a tag evicts the lists of closed folders, which must stay available offline.
    // Mounted lists listen for changes instead, and the others refetch when they mount.
    filePages: { providesTags: [] },
    folderPages: { providesTags: [] },
    // A preview can hold a megabyte of sequences.
    getFilePreview: { keepUnusedDataFor: 0 },
    // A new extension changes how the server parses the file.
    updateFile: { invalidatesTags: ["Drive", "Previews"] },
  },
})
