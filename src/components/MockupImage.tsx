import type { ComponentProps, ReactNode } from "react";

import { designFingerprint } from "@/model/design";
import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { mockupPicture } from "@/render/pictures";
import { availableAngle } from "@/render/surfaces";

import { DrawnImage } from "./pictures";

interface Props extends Pick<ComponentProps<typeof DrawnImage>, "style" | "label" | "keepLast" | "testID"> {
  mockup: Mockup;
  /** A hat that lacks it shows its front. */
  angle: Angle;
  sizePx: number;
}

/** A design that has no stored picture: one on another hat, from another angle, or not saved yet. */
export function MockupImage({ mockup, angle, sizePx, ...picture }: Props): ReactNode {
  return (
    <DrawnImage
      cacheKey={`mockup ${angle} ${sizePx} ${designFingerprint(mockup)}`}
      draw={async () =>
        mockupPicture(mockup, availableAngle(mockup, angle), { sizePx, background: "studio", format: "jpg" })
      }
      {...picture}
    />
  );
}
