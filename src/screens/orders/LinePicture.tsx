import type { ReactNode } from "react";
import { View } from "react-native";

import { HatThumbnail } from "@/components/HatThumbnail";
import { MockupImage } from "@/components/MockupImage";
import { StoredImage } from "@/components/pictures";
import { sameHat } from "@/model/lineup";
import type { Mockup } from "@/model/mockup";
import type { OrderLine } from "@/model/order";
import { wornOn } from "@/render/lineup";
import { makeStyles } from "@/ui/theme";
import { radius } from "@/ui/tokens";

const PICTURE_PX = 192;

interface Props {
  mockup: Mockup | undefined;
  blank: OrderLine["blank"];
  size: number;
}

function Worn({ mockup, blank }: { mockup: Mockup; blank: OrderLine["blank"] }): ReactNode {
  const styles = useStyles();
  if (!blank || sameHat(blank, mockup)) return <StoredImage name={mockup.thumbnailUri} style={styles.fill} />;
  return <MockupImage mockup={wornOn(mockup, blank)} angle="front" sizePx={PICTURE_PX} style={styles.fill} />;
}

/** The line's design on the line's own hat, the bare hat if it has no design, or nothing. */
export function LinePicture({ mockup, blank, size }: Props): ReactNode {
  const styles = useStyles();
  if (!mockup && !blank) return null;
  return (
    <View style={[styles.frame, { width: size, height: size }]} testID="line-picture">
      {mockup ? <Worn mockup={mockup} blank={blank} /> : blank && <HatThumbnail choice={blank} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: "hidden", borderRadius: radius.control, backgroundColor: colors.stage },
  fill: { flex: 1 },
}));
