export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export function createFileFormData(fieldName: string, { uri, name, type }: LocalFile): FormData {
  const formData = new FormData();
  // React Native reads a `{uri, name, type}` part from disk; the DOM types lack that overload.
  formData.append(fieldName, { uri, name, type } as unknown as Blob);
  return formData;
}
