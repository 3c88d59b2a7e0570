import { DocumentsScreen } from "@/components/cvs/DocumentsScreen";

export default function CvsRoute() {
  return <DocumentsScreen />;
}
