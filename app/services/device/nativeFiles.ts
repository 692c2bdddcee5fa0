import { randomUUID } from "expo-crypto"
import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths } from "expo-file-system"
import { Image } from "expo-image"
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker"
import { shareAsync } from "expo-sharing"

import type { FileService, PickedFile } from "./types"

// The system may empty the cache directory, so unfinished uploads are kept outside it.
const uploadDirectory = new Directory(Paths.document, "uploads")
const downloadDirectory = new Directory(Paths.cache, "downloads")

async function retainFile(cacheUri: string, name: string): Promise<PickedFile> {
  uploadDirectory.create({ idempotent: true })
  const retainedFile = new File(uploadDirectory, randomUUID() + Paths.extname(cacheUri))
  await new File(cacheUri).move(retainedFile)
  return { uri: retainedFile.uri, name, sizeBytes: retainedFile.size }
}

/** Resolves `uri` by its base name, because an iOS update changes the app's container path. */
function getRetainedFile(uri: string): File {
  return new File(uploadDirectory, decodeURIComponent(Paths.basename(uri)))
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export const nativeFiles: FileService = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true })
    return Promise.all((assets ?? []).map(({ uri, name }) => retainFile(uri, name)))
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      // Converts HEIC photos to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    })
    const image = assets?.[0]
    return image ? retainFile(image.uri, image.fileName ?? Paths.basename(image.uri)) : null
  },

  async readChunk(uri, offset, length) {
    const handle = getRetainedFile(uri).open(FileMode.ReadOnly)
    try {
      handle.offset = offset
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },

  async releaseFile(uri) {
    deleteIfPresent(getRetainedFile(uri))
  },

  async shareDownload({ url, headers, name, mime }) {
    downloadDirectory.create({ idempotent: true })
    // Besides separators, this replaces what Android rejects in a file URI.
    const destination = new File(downloadDirectory, name.replace(/[/\\|[\]^]/g, "_"))
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true })
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name })
  },

  async clearFiles() {
    deleteIfPresent(uploadDirectory)
    deleteIfPresent(downloadDirectory)
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
  },
}
