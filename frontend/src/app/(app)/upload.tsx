import { Redirect } from "expo-router";
import { useEffect } from "react";

import { setPickedFile, usePickedFileStore } from "@/components/cvs/pickedFileStore";
import { UploadScreen } from "@/components/cvs/UploadScreen";

export default function UploadRoute() {
  const { file, pickCount } = usePickedFileStore();
  useEffect(() => () => setPickedFile(null), []);
  return file ? <UploadScreen key={pickCount} file={file} /> : <Redirect href="/cvs" />;
}
