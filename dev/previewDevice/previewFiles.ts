import type { FileService, PickedFile } from "@/services/device"

// Cache Storage outlasts a reload, as the app's directory on a phone outlasts a restart.
const CACHE_NAME = "pickedFiles"

function getCacheKey(uri: string): string {
  return `/${encodeURIComponent(uri)}`
}

async function retainFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file)
  const cache = await caches.open(CACHE_NAME)
  await cache.put(getCacheKey(uri), new Response(file))
  return { uri, name: file.name, sizeBytes: file.size }
}

async function pickFiles(attributes: {
  multiple?: boolean
  accept?: string
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    hidden: true,
    ...attributes,
  })
  document.body.append(input)
  await new Promise((resolve) => {
    input.addEventListener("change", resolve)
    input.addEventListener("cancel", resolve)
    input.click()
  })
  input.remove()
  return Promise.all(Array.from(input.files ?? [], retainFile))
}

export const previewFiles: FileService = {
  pickDocuments: () => pickFiles({ multiple: true }),

  async pickImage() {
    const [image] = await pickFiles({ accept: "image/*" })
    return image ?? null
  },

  async readChunk(uri, offset, length) {
    const response = await caches.match(getCacheKey(uri), { cacheName: CACHE_NAME })
    if (!response) throw new Error(`no picked file has uri ${uri}`)
    const content = await response.blob()
    return new Uint8Array(await content.slice(offset, offset + length).arrayBuffer())
  },

  async releaseFile(uri) {
    URL.revokeObjectURL(uri)
    const cache = await caches.open(CACHE_NAME)
    await cache.delete(getCacheKey(uri))
  },

  async shareDownload({ url, headers, name }) {
    const response = await fetch(url, { headers })
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`)
    const href = URL.createObjectURL(await response.blob())
    Object.assign(document.createElement("a"), { href, download: name }).click()
    URL.revokeObjectURL(href)
  },

  async clearFiles() {
    await caches.delete(CACHE_NAME)
  },
}
