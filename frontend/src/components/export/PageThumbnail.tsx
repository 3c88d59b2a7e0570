import { useState } from "react";
import { View } from "react-native";

import { PAPER_SIZES, type PaperSize } from "@/templates/paper";

import { DocumentView } from "./DocumentView";

/** A web view limits how far it zooms out, so it renders at this width and a transform scales it. */
const RENDER_WIDTH = 360;

interface PageThumbnailProps {
  html: string;
  paperSize: PaperSize;
}

/** A document's first page at the width of its container. It ignores touches. */
export function PageThumbnail({ html, paperSize }: PageThumbnailProps) {
  const [width, setWidth] = useState(0);
  const aspectRatio = PAPER_SIZES[paperSize].width / PAPER_SIZES[paperSize].height;
  return (
    <View
      aria-hidden
      className="w-full items-center justify-center overflow-hidden rounded-md"
      style={{ aspectRatio, backgroundColor: "white", pointerEvents: "none" }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        className="absolute"
        style={{
          width: RENDER_WIDTH,
          height: RENDER_WIDTH / aspectRatio,
          transform: [{ scale: width / RENDER_WIDTH }],
        }}
      >
        {width > 0 && <DocumentView html={html} />}
      </View>
    </View>
  );
}
