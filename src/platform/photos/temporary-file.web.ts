export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
