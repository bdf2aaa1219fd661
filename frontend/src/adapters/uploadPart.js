/** Returns the `FormData` value that streams the file at `uri` from disk. */
export async function createUploadPart({ uri, fileName, mimeType }) {
  return { uri, name: fileName, type: mimeType };
}
