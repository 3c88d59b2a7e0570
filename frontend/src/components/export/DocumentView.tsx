import { WebView } from "react-native-webview";

/** Shows print HTML at the width of its container, with scrolling and pinch zoom. */
export function DocumentView({ html }: { html: string }) {
  return (
    <WebView
      source={{ html }}
      // Static HTML requires this value. The documents contain no link or script.
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      automaticallyAdjustContentInsets={false}
      textZoom={100}
    />
  );
}
