import type {
  Attachment,
  DriveFile,
  FileLink,
  FilePreview,
  FileUpdate,
  Folder,
  FolderUpdate,
  NewFolder,
  NewUpload,
  Upload,
} from "@/services/api"

import { createPage } from "../createPage"
import { type FakeServer, Refusal } from "../FakeServer"
import { getById } from "../getById"

type FakeUpload = NewUpload & { id: string; content: Buffer }

export function createDriveFile(overrides: Partial<DriveFile> = {}): DriveFile {
  return {
    id: "file-1",
    ownerId: "user-1",
    folderId: null,
    name: "gfp.fasta",
    category: "sequence",
    tags: [],
    sizeBytes: 742,
    mime: "text/x-fasta",
    isRetained: false,
    createdAt: "2027-01-04T09:00:00Z",
    ...overrides,
  }
}

export function createAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const { id, name, category, sizeBytes } = createDriveFile()
  return { id, name, category, sizeBytes, isDeleted: false, ...overrides }
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    id: "folder-1",
    ownerId: "user-1",
    name: "Variants",
    parentId: null,
    fileCount: 0,
    folderCount: 0,
    ...overrides,
  }
}

export function createPreview(overrides: Partial<FilePreview> = {}): FilePreview {
  return { kind: "none", sequences: [], isTruncated: false, isTextTruncated: false, ...overrides }
}

export function addDriveRoutes(server: FakeServer) {
  const state = {
    files: [] as DriveFile[],
    folders: [] as Folder[],
    links: [] as FileLink[],
    uploads: [] as FakeUpload[],
    /** By file id. */
    previews: {} as Record<string, FilePreview>,
  }

  function describeUpload({ id, content }: FakeUpload): Upload {
    return { id, offset: content.length, file: state.files.find((file) => file.id === id) }
  }

  server.on<NewUpload>("POST /files/uploads", ({ body }) => {
    const id = `upload-${body.idempotencyKey}`
    if (state.uploads.every((upload) => upload.id !== id))
      state.uploads.push({ ...body, id, content: Buffer.alloc(0) })
    return describeUpload(getById(state.uploads, id))
  })
  server.on<ArrayBuffer>("PATCH /files/uploads/:id", ({ params, query, body }) => {
    const upload = getById(state.uploads, params.id)
    if (Number(query.offset) !== upload.content.length) {
      throw new Refusal(409, "upload_offset_mismatch", "The upload was interrupted.")
    }
    upload.content = Buffer.concat([upload.content, Buffer.from(body)])
    const { id, name, sizeBytes, folderId = null } = upload
    if (upload.content.length === sizeBytes)
      state.files.unshift(createDriveFile({ id, name, sizeBytes, folderId }))
    return describeUpload(upload)
  })
  server.on("DELETE /files/uploads/:id", ({ params }) => {
    state.uploads = state.uploads.filter(({ id }) => id !== params.id)
  })

  server.on("GET /files/usage", () => ({
    usedBytes: state.files.reduce((sum, file) => sum + file.sizeBytes, 0),
    quotaBytes: 5 * 2 ** 30,
    maxFileBytes: 100 * 2 ** 20,
  }))
  server.on("GET /files", ({ query }) => {
    const { folderId = null, category, query: searchText = "" } = query
    const coversAllFolders = !folderId && Boolean(searchText || category)
    const files = state.files
      .filter((file) => coversAllFolders || file.folderId === folderId)
      .filter((file) => !category || file.category === category)
      .filter((file) => [file.name, ...file.tags].some((text) => text.includes(searchText)))
    return createPage(files, query)
  })
  server.on("GET /files/:id", ({ params }) => getById(state.files, params.id))
  server.on(
    "GET /files/:id/preview",
    ({ params }) => state.previews[getById(state.files, params.id).id] ?? createPreview(),
  )
  server.on("GET /files/:id/links", ({ params }) => ({
    items: state.links.filter(({ fileId }) => fileId === params.id),
  }))
  server.on<FileUpdate>("PATCH /files/:id", ({ params, body }) =>
    Object.assign(getById(state.files, params.id), body),
  )
  server.on("DELETE /files/:id", ({ params }) => {
    state.files = state.files.filter(({ id }) => id !== params.id)
  })

  server.on("GET /folders", ({ query }) => {
    const { parentId = null, query: searchText } = query
    return createPage(
      state.folders.filter((folder) =>
        searchText ? folder.name.includes(searchText) : folder.parentId === parentId,
      ),
      query,
    )
  })
  server.on<NewFolder>("POST /folders", ({ body: { name, parentId = null, idempotencyKey } }) => {
    state.folders.push(createFolder({ id: `folder-${idempotencyKey}`, name, parentId }))
    return state.folders.at(-1)
  })
  server.on("GET /folders/:id/links", ({ params }) => ({
    items: state.links.filter(({ fileId }) => getById(state.files, fileId).folderId === params.id),
  }))
  server.on<FolderUpdate>("PATCH /folders/:id", ({ params, body }) =>
    Object.assign(getById(state.folders, params.id), body),
  )
  server.on("DELETE /folders/:id", ({ params }) => {
    state.folders = state.folders.filter(({ id }) => id !== params.id)
  })

  return state
}
