import type { ComponentProps, ReactNode } from "react";

import { type HatChoice } from "@/model/mockup";
import { hatPicture } from "@/render/pictures";

import { DrawnImage } from "./pictures";

type Props = { choice: HatChoice } & Pick<ComponentProps<typeof DrawnImage>, "style">;

export function HatThumbnail({ choice, style }: Props): ReactNode {
  return (
    <DrawnImage
      cacheKey={`hat ${choice.hatModelId} ${choice.colorwayId}`}
      draw={() => hatPicture(choice, 400)}
      style={style}
    />
  );
}
