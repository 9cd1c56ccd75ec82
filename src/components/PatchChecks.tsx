import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { findHat } from "@/catalog/hats";
import { checkPatch, type Finding } from "@/model/checks";
import { withPlacement } from "@/model/edits";
import { ANGLE_LABELS } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import type { Units } from "@/model/settings";
import { measureArt } from "@/render/logo/measureArt";
import { type MadePatch, madePatches } from "@/render/surfaces";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { SchemeContext } from "@/ui/theme";
import { space, TOUCH_TARGET } from "@/ui/tokens";

import { HelpButton } from "./HelpButton";

/** The checks wait for a lull, so that typing and sliders never pay for them. */
const LULL_MS = 600;

type PlacedFinding = Finding & { on: MadePatch };

async function checkMockup(mockup: Mockup, units: Units): Promise<PlacedFinding[]> {
  const { patch } = mockup;
  const hatStyle = mockup.baseType === "photo" ? null : (findHat(mockup.hatModelId)?.style ?? null);
  const found: PlacedFinding[] = [];
  for (const on of madePatches(mockup)) {
    const { scale } = on.placement;
    const layers = await measureArt(patch, scale);
    for (const finding of checkPatch({ patch, scale, angle: on.angle, hatStyle, layers, units })) {
      if (finding.id === "tall" || !found.some(({ id }) => id === finding.id)) found.push({ ...finding, on });
    }
  }
  return found;
}

function fixed(mockup: Mockup, { fix, on }: PlacedFinding): Mockup {
  if (fix?.scale) return withPlacement(mockup, on.angle, { ...on.placement, scale: fix.scale });
  return { ...mockup, patch: fix?.patch ?? mockup.patch };
}

interface Props {
  mockup: Mockup;
  onFix(this: void, mockup: Mockup): void;
}

/** A small badge for the stage, which shows only when the patch may be hard to make. It opens the reasons, and blocks nothing. */
export function PatchChecks({ mockup, onFix }: Props): ReactNode {
  const units = useSetting("units");
  const [open, setOpen] = useState(false);
  const [checked, setChecked] = useState<{ mockup?: Mockup; findings: PlacedFinding[] }>({ findings: [] });
  useEffect(() => {
    let wanted = true;
    const show = (findings: PlacedFinding[]): unknown => wanted && setChecked({ mockup, findings });
    // A design that cannot be drawn is reported by the stage.
    const timer = setTimeout(() => checkMockup(mockup, units).then(show, () => show([])), open ? 0 : LULL_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [mockup, units, open]);

  const { findings } = checked;
  return (
    <>
      {findings.length > 0 && (
        <SchemeContext value="light">
          <Tappable
            label={`Can it be made? ${findings.length} to check`}
            onPress={() => setOpen(true)}
            style={styles.badge}
            testID="patch-checks"
          >
            <Icon glyph={TriangleAlert} color="warning" size={18} />
            <Text variant="caption" color="warning" figures maxFontSizeMultiplier={1.3}>
              {findings.length}
            </Text>
          </Tappable>
        </SchemeContext>
      )}
      <Sheet
        visible={open}
        title="Can it be made?"
        onClose={() => setOpen(false)}
        actions={<HelpButton article="checks" />}
      >
        {findings.length === 0 && (
          <Notice tone="success" message="Nothing stands in the way of making this patch." />
        )}
        {findings.map((finding) => (
          <Notice
            key={finding.id + finding.on.angle}
            tone="warning"
            message={
              finding.on.angle === "front"
                ? finding.title
                : `${ANGLE_LABELS[finding.on.angle]} patch: ${finding.title}`
            }
          >
            <Text variant="caption">{finding.detail}</Text>
            {finding.fix && (
              <Button
                icon={CircleCheck}
                label={finding.fix.label}
                disabled={checked.mockup !== mockup}
                onPress={() => onFix(fixed(mockup, finding))}
                style={styles.fix}
              />
            )}
          </Notice>
        ))}
        <Text variant="caption" color="muted">
          These are common limits, and your own maker may do better. You can still save and export.
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  fix: { alignSelf: "flex-start" },
});
