package drive

import (
	"strings"

	"foldwell/server/internal/api"
)

const (
	binaryMIME   = "application/octet-stream"
	workbookMIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	wordMIME     = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
)

// fileType is what an extension implies. With an empty previewKind the content decides.
type fileType struct {
	category    api.FileCategory
	mime        string
	previewKind api.PreviewKind
}

var (
	pdbType     = fileType{api.FileCategoryStructure, "chemical/x-pdb", api.PreviewKindStructure}
	mmCIFType   = fileType{api.FileCategoryStructure, "chemical/x-mmcif", api.PreviewKindStructure}
	fastaType   = fileType{api.FileCategorySequence, "text/x-fasta", api.PreviewKindSequence}
	genBankType = fileType{api.FileCategorySequence, "chemical/x-genbank", api.PreviewKindSequence}
	jpegType    = fileType{api.FileCategoryImage, "image/jpeg", api.PreviewKindImage}
	heifType    = fileType{api.FileCategoryImage, "image/heif", api.PreviewKindImage}
	tiffType    = fileType{api.FileCategoryImage, "image/tiff", api.PreviewKindNone}
)

var fileTypesByExtension = map[string]fileType{
	".pdb": pdbType, ".ent": pdbType, ".pdbqt": pdbType, ".cif": mmCIFType, ".mmcif": mmCIFType,
	".sdf": {api.FileCategoryStructure, "chemical/x-mdl-sdfile", api.PreviewKindText},

	".fasta": fastaType, ".fa": fastaType, ".fas": fastaType, ".faa": fastaType, ".fna": fastaType,
	".afa": fastaType, ".a2m": fastaType, ".a3m": fastaType, ".seq": fastaType,
	".gb": genBankType, ".gbk": genBankType,
	".dna": {api.FileCategorySequence, binaryMIME, ""},

	".csv":  {api.FileCategoryWetlab, "text/csv", api.PreviewKindTable},
	".tsv":  {api.FileCategoryWetlab, "text/tab-separated-values", api.PreviewKindTable},
	".xlsx": {api.FileCategoryWetlab, workbookMIME, api.PreviewKindTable},
	".xls":  {api.FileCategoryWetlab, "application/vnd.ms-excel", ""},
	".ab1":  {api.FileCategoryWetlab, binaryMIME, api.PreviewKindNone},

	".pdf":  {api.FileCategoryDocument, "application/pdf", api.PreviewKindNone},
	".docx": {api.FileCategoryDocument, wordMIME, api.PreviewKindNone},
	".txt":  {api.FileCategoryDocument, "text/plain", ""},
	".md":   {api.FileCategoryDocument, "text/markdown", api.PreviewKindText},

	".jpg": jpegType, ".jpeg": jpegType, ".heic": heifType, ".heif": heifType, ".tif": tiffType, ".tiff": tiffType,
	".png":  {api.FileCategoryImage, "image/png", api.PreviewKindImage},
	".gif":  {api.FileCategoryImage, "image/gif", api.PreviewKindImage},
	".webp": {api.FileCategoryImage, "image/webp", api.PreviewKindImage},
	".bmp":  {api.FileCategoryImage, "image/bmp", api.PreviewKindImage},
	".svg":  {api.FileCategoryImage, "image/svg+xml", api.PreviewKindNone},
}

// getFileType returns the type for the extension of name, ignoring case and a final ".gz".
func getFileType(name string) fileType {
	_, extension := splitExtension(strings.ToLower(name))
	result, isKnown := fileTypesByExtension[strings.TrimSuffix(extension, ".gz")]
	if !isKnown {
		result = fileType{category: api.FileCategoryOther, mime: binaryMIME}
	}
	if isGzipName(name) {
		if result.mime == workbookMIME || result.previewKind == api.PreviewKindImage {
			result.previewKind = api.PreviewKindNone
		}
		result.mime = "application/gzip"
	}
	return result
}
