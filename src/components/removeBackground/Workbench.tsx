import Contrast from "lucide-react-native/icons/contrast";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import type { CutoutSettings } from "@/model/cutout";
import type { Cutout } from "@/render/logo/removeBackground";
import { IconButton } from "@/ui/IconButton";
import { Progress } from "@/ui/Progress";
import { makeStyles, useIsWide } from "@/ui/theme";
import { toastError } from "@/ui/toast";
import { COLUMN_WIDTH, space } from "@/ui/tokens";

import { CleanUpControls, CropControls } from "./Controls";
import { CropFrame } from "./CropFrame";
import { Pane } from "./Pane";
import { ResultView } from "./ResultView";
import { usePreview } from "./useCutout";

interface Props {
  cutout: Cutout;
  settings: CutoutSettings;
  cropping: boolean;
  onChange(this: void, change: Partial<CutoutSettings>, what?: string): void;
}

/** Before and after, both always in view, with more room for the one that the tool works on. */
export function Workbench({ cutout, settings, cropping, onChange }: Props): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const [dark, setDark] = useState(false);
  const { preview, current } = usePreview(cutout, settings, toastError);
  const { width, height } = preview?.crop ?? settings.crop;
  const weightFor = (favored: boolean): number => (favored && !wide ? 2.2 : 1);
  return (
    <>
      <View style={[styles.panes, wide && styles.sideBySide]}>
        <Pane title="Before" aspect={cutout.aspect} weight={weightFor(cropping)}>
          {(size) => (
            <CropFrame
              uri={cutout.beforeUri}
              size={size}
              crop={settings.crop}
              onChange={(crop) => onChange({ crop })}
            />
          )}
        </Pane>
        <Pane
          title="After"
          aspect={(cutout.aspect * width) / height}
          weight={weightFor(!cropping)}
          corner={
            <IconButton icon={Contrast} label="Show on dark" selected={dark} onPress={() => setDark(!dark)} />
          }
        >
          {(size) =>
            preview ? (
              <ResultView
                preview={preview}
                current={current}
                size={size}
                ground={dark ? "dark" : "light"}
                onTap={(tap) => onChange({ taps: [...settings.taps, tap] })}
              />
            ) : (
              <Progress label="Finding the background" />
            )
          }
        </Pane>
      </View>
      <ScrollView style={styles.controls} contentContainerStyle={styles.column}>
        {cropping ? (
          <CropControls settings={settings} onChange={onChange} />
        ) : (
          <CleanUpControls
            settings={settings}
            tolerance={settings.tolerance ?? preview?.tolerance ?? 1}
            onChange={onChange}
          />
        )}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, gap: 1, backgroundColor: colors.rule },
  sideBySide: { flexDirection: "row" },
  controls: {
    flexGrow: 0,
    maxHeight: "38%",
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
  column: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
