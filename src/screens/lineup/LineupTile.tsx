import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import SwatchBook from "lucide-react-native/icons/swatch-book";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { findColorway, hatLabel, modelLabel } from "@/catalog/hats";
import { MockupImage } from "@/components/MockupImage";
import type { Angle } from "@/model/hat";
import { withMainHat, withoutLineupHat } from "@/model/lineup";
import type { Mockup } from "@/model/mockup";
import { overhangsHat } from "@/render/lineup";
import { editMockup } from "@/store/editorSession";
import { Icon } from "@/ui/Icon";
import { Menu, type MenuItem } from "@/ui/Menu";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

const PICTURE_PX = 640;

interface Props {
  worn: Mockup;
  angle: Angle;
  isMain: boolean;
  /** A photo cannot move into the lineup, so no hat takes its place. */
  mainIsPhoto: boolean;
  onColorways(this: void): void;
  /** Goes back to the editor. */
  onEdit(this: void): void;
}

export function LineupTile({ worn, angle, isMain, mainIsPhoto, onColorways, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const blank = findColorway(worn);
  const hat = { hatModelId: worn.hatModelId ?? "", colorwayId: worn.colorwayId ?? "" };
  const warning = blank && overhangsHat(worn) && "The patch overhangs this hat";

  function edit(): void {
    if (!isMain) editMockup((mockup) => withMainHat(mockup, hat));
    onEdit();
  }
  const remove = (): void => editMockup((mockup) => withoutLineupHat(mockup, hat));
  const items: MenuItem[] = [
    (isMain || (blank && !mainIsPhoto)) && {
      icon: Pencil,
      title: "Edit on this hat",
      onPress: edit,
      testID: "lineup-edit",
    },
    blank && { icon: SwatchBook, title: "More colorways of this hat", onPress: onColorways },
    !isMain && {
      icon: Trash,
      title: "Remove from the lineup",
      danger: true,
      onPress: remove,
      testID: "lineup-remove",
    },
  ].flatMap((item) => item || []);

  return (
    <>
      <Tappable
        label={[hatLabel(worn), isMain && "main hat", warning].filter(Boolean).join(", ")}
        onPress={() => setOpen(true)}
        testID="lineup-hat"
      >
        <View style={styles.stage}>
          <MockupImage mockup={worn} angle={angle} sizePx={PICTURE_PX} keepLast style={styles.picture} />
          <View style={styles.corners}>
            <Text variant="label" color="onStage" maxFontSizeMultiplier={1.2}>
              {isMain && "Main"}
            </Text>
            <Icon glyph={Ellipsis} color="onStage" />
          </View>
        </View>
        <Text variant="strong">{blank ? modelLabel(blank.hat) : hatLabel(worn)}</Text>
        {blank && (
          <Text variant="caption" color="muted">
            {blank.colorway.name}
          </Text>
        )}
        {warning && (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        )}
      </Tappable>
      <Menu
        visible={open}
        title={blank?.colorway.name ?? hatLabel(worn)}
        items={items}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    aspectRatio: 1,
    marginBottom: space.xs,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
  picture: { flex: 1 },
  corners: {
    position: "absolute",
    top: space.xs,
    left: space.sm,
    right: space.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
