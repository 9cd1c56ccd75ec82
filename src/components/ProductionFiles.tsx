import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import FileImage from "lucide-react-native/icons/file-image";
import FileText from "lucide-react-native/icons/file-text";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Scissors from "lucide-react-native/icons/scissors";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { hasPrintedArt } from "@/model/engraved";
import { ANGLE_LABELS, type Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { formatSize } from "@/model/units";
import { madePatches } from "@/render/surfaces";
import { useSetting } from "@/store/settings";
import { type Glyph, Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { HelpButton } from "./HelpButton";
import { shareCutFile, shareEngravingPng, shareVendorSheet } from "./productionSharing";
import { SheetForm } from "./SheetForm";

interface FileRowProps {
  icon: Glyph;
  title: string;
  detail: string;
  testID: string;
  send(this: void): Promise<void>;
}

function FileRow({ send, ...row }: FileRowProps): ReactNode {
  const { busy, run } = useTask();
  const { accent } = useColors();
  const spinner = <ActivityIndicator color={accent} aria-label="Making the file" />;
  return (
    <ListRow
      {...row}
      trailing={busy ? spinner : <Icon glyph={Share} color="muted" size={18} />}
      onPress={() => run(send)}
    />
  );
}

/** The files that get a mockup's patch made. It belongs in padded content: its rows run out to the edges. */
export function ProductionFiles({ mockup, quantity }: { mockup: Mockup; quantity?: number }): ReactNode {
  const units = useSetting("units");
  const [angle, setAngle] = useState<Angle>("front");
  const [layingOut, setLayingOut] = useState(false);
  const all = madePatches(mockup);
  const made = all.find((patch) => patch.angle === angle) ?? all[0];
  if (!made) return <Notice message="The patch is left off every view, so there is nothing to make." />;
  const lasered = mockup.patch.material === "leather";
  const size = formatSize(made.widthIn, made.heightIn, units);
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Text variant="label" color="muted" role="heading" aria-level={3}>
          Make the patch
        </Text>
        <HelpButton article="production" />
      </View>
      {lasered && all.length > 1 && (
        <Segmented
          label="Which patch"
          options={all.map((patch) => ({ value: patch.angle, label: ANGLE_LABELS[patch.angle] }))}
          value={made.angle}
          onChange={setAngle}
        />
      )}
      {lasered && hasPrintedArt(mockup.patch) && (
        <Notice message="Some art is shown printed in color. The laser files engrave it in one color." />
      )}
      <View style={styles.rows}>
        {lasered && (
          <>
            <FileRow
              icon={Scissors}
              title="Cut file"
              detail={`SVG, ${size}. Red cuts, blue scores, black engraves.`}
              send={() => shareCutFile(mockup, made)}
              testID="export-cut-file"
            />
            <ListRow
              icon={Grid3x3}
              title="Sheets of patches"
              detail="SVG, laid out for a whole order"
              trailing={<Icon glyph={layingOut ? ChevronUp : ChevronDown} color="muted" size={18} />}
              onPress={() => setLayingOut(!layingOut)}
              testID="export-lay-out"
            />
            {layingOut && (
              <View style={styles.inset}>
                <SheetForm mockup={mockup} made={made} quantity={quantity} />
              </View>
            )}
            <FileRow
              icon={FileImage}
              title="One-color art"
              detail="PNG at true size, for raster engraving"
              send={() => shareEngravingPng(mockup, made)}
              testID="export-engraving"
            />
          </>
        )}
        <FileRow
          icon={FileText}
          title="Vendor sheet"
          detail="PDF for a patch maker, and a paper try-on"
          send={() => shareVendorSheet(mockup, quantity || null)}
          testID="export-vendor-sheet"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  rows: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
