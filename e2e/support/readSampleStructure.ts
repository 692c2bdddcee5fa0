import { readFileSync } from "node:fs"
import { gunzipSync } from "node:zlib"

export function readSampleStructure(fileName: "hiv-protease.pdb" | "trypsin.pdb"): Buffer {
  return gunzipSync(readFileSync(`server/dev/samplestructures/${fileName}.gz`))
}
