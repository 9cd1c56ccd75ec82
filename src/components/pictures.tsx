import { useIsFocused } from "@react-navigation/native";
import { Image, type ImageProps } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { images } from "@/platform/images";
import { Icon } from "@/ui/Icon";

import { type DrawImage, drawnUri, requestDrawn } from "./drawnImages";

interface PictureProps extends Pick<
  ImageProps,
  "style" | "contentFit" | "tintColor" | "onDisplay" | "testID"
> {
  /** Leave it out where words beside the picture say the same. */
  label?: string;
}

/** `uri` is undefined while the picture is on its way, and null when it cannot be had. */
function Picture({ uri, label, ...image }: PictureProps & { uri: string | null | undefined }): ReactNode {
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label ?? ""}
        contentFit="contain"
        cachePolicy="none"
        {...image}
        style={[image.style, styles.untouchable]}
      />
    );
  }
  return (
    <View
      style={[image.style, styles.empty, styles.untouchable]}
      aria-busy={uri === undefined}
      testID={image.testID}
    >
      {uri === null && <Icon glyph={ImageOff} color="outline" />}
    </View>
  );
}

interface DrawnProps extends PictureProps {
  /** Names what `draw` gives: equal keys share one picture. */
  cacheKey: string;
  draw: DrawImage;
  /** Shows the picture before until the new one is ready. Not for the recycled rows of a list. */
  keepLast?: boolean;
}

/** A small picture that is drawn off screen, one at a time, and cached. Lists use these in place of canvases. */
export function DrawnImage({ cacheKey, draw, keepLast, ...picture }: DrawnProps): ReactNode {
  const [drawn, setDrawn] = useState<{ key: string; uri: string | null }>();
  const drawLatest = useEffectEvent(draw);
  // Covered screens stay mounted, and their pictures would keep those of the screen on show waiting.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    return requestDrawn({
      key: cacheKey,
      draw: () => drawLatest(),
      deliver: (uri) => setDrawn({ key: cacheKey, uri }),
    });
  }, [cacheKey, focused]);
  const uri =
    drawn?.key === cacheKey ? drawn.uri : (drawnUri(cacheKey) ?? (keepLast ? drawn?.uri : undefined));
  return <Picture uri={uri} {...picture} />;
}

/** An image from the app's store, by its name. */
export function StoredImage({ name, ...picture }: PictureProps & { name: string | null }): ReactNode {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name === null) return undefined;
    let wanted = true;
    const deliver = (uri: string | null): unknown => wanted && setFound({ name, uri });
    images.uri(name).then(deliver, () => deliver(null));
    return () => {
      wanted = false;
    };
  }, [name]);
  return <Picture uri={name === null ? null : found?.name === name ? found.uri : undefined} {...picture} />;
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", justifyContent: "center" },
  // A tap is lost if what it landed on is replaced before the finger lifts.
  untouchable: { pointerEvents: "none" },
});
