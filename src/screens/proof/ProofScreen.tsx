import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { hatLabel } from "@/catalog/hats";
import { HelpButton } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import { clamp } from "@/model/clamp";
import { fileName } from "@/model/fileName";
import type { Mockup } from "@/model/mockup";
import { IMAGE_TYPES } from "@/platform/encode.types";
import { nowIso } from "@/platform/ids";
import { share } from "@/platform/share";
import { isDrawable, lineupOf, overhangsHat } from "@/render/lineup";
import { useEditorSession } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { makeStyles } from "@/ui/theme";
import { Toggle } from "@/ui/Toggle";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { type CaptureRequest, ProofCapture } from "./ProofCapture";
import { type Proof, ProofCard } from "./ProofCard";
import { useProofPictures } from "./proofPictures";

/** In a large window the card is as wide as lets one row of hats fit its height, within these. */
const CARD = { least: 400, most: 600, widthPerHeight: 0.55, chrome: 160 };

/** What the shop should know before it sends the proof. None of it is on the card. */
function Warnings({ mockup }: { mockup: Mockup }): ReactNode {
  const hats = lineupOf(mockup);
  const overhung = hats.filter((hat) => hat.baseType === "catalog" && isDrawable(hat) && overhangsHat(hat));
  return (
    <>
      {!hats.every(isDrawable) && (
        <Notice tone="warning" message="A hat that is not in this catalog is left out." />
      )}
      {overhung.length > 0 && (
        <Notice
          tone="warning"
          message={`The patch overhangs ${overhung.length === 1 ? hatLabel(overhung[0]!) : `${overhung.length} of these hats`}.`}
        />
      )}
    </>
  );
}

function ProofOf({
  mockup,
  navigation,
}: { mockup: Mockup } & Pick<ScreenProps<"Proof">, "navigation">): ReactNode {
  const styles = useStyles();
  const shop = {
    shopName: useSetting("shopName"),
    shopContact: useSetting("shopContact"),
    units: useSetting("units"),
  };
  const [today] = useState(() => calendarDate(nowIso()));
  const [watermark, setWatermark] = useState(true);
  const [attempt, setAttempt] = useState(0);
  const [width, setWidth] = useState(0);
  const [capture, setCapture] = useState<CaptureRequest | null>(null);
  const { uris, logoAspect, done, problem } = useProofPictures(mockup, useSetting("shopLogoUri"), attempt);
  const fitting = clamp(
    (useWindowDimensions().height - CARD.chrome) * CARD.widthPerHeight,
    CARD.least,
    CARD.most,
  );
  const { busy, run } = useTask();
  const proof: Proof = { mockup, shop, logoAspect, date: useMoney().day(today), watermark };

  async function send(): Promise<void> {
    const bytes = await new Promise<Uint8Array>((resolve, reject) =>
      setCapture({ proof, uris, resolve, reject }),
    ).finally(() => setCapture(null));
    const name = fileName([mockup.customerName, mockup.title, `proof v${mockup.version}`], "jpg");
    await share.file({ name, bytes, mimeType: IMAGE_TYPES.jpg });
  }

  return (
    <Screen
      title="Proof"
      onBack={() => navigation.goBack()}
      actions={<HelpButton article="proof" />}
      scroll
      padded
      testID="proof-screen"
      footer={
        <View style={styles.footer}>
          <Toggle
            label="Watermark"
            value={watermark}
            onChange={setWatermark}
            testID="proof-watermark-toggle"
          />
          <Button
            kind="primary"
            icon={Share}
            label={done || problem ? share.verb : "Drawing"}
            busy={busy || (!done && !problem)}
            disabled={!done}
            onPress={() => run(send)}
            style={styles.share}
            testID="proof-share"
          />
        </View>
      }
    >
      {problem && (
        <Notice tone="danger" message={`The proof could not be drawn. ${problem}`}>
          <Button label="Try again" onPress={() => setAttempt(attempt + 1)} />
        </Notice>
      )}
      <Warnings mockup={mockup} />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} testID="proof-room">
        {width > 0 && !problem && (
          <View style={styles.card} role="group" aria-label="Proof card" tabIndex={0}>
            <ProofCard proof={proof} width={Math.floor(Math.min(width, fitting)) - 2} uris={uris} />
          </View>
        )}
        {capture && <ProofCapture {...capture} />}
      </View>
      {shop.shopName === "" && (
        <Notice message="Your shop's name and logo go at the top of the proof, and in its watermark.">
          <Button
            label="Add your shop's name"
            onPress={() => navigation.navigate("ShopProfile")}
            testID="proof-shop"
          />
        </Notice>
      )}
    </Screen>
  );
}

export default function ProofScreen({ navigation }: ScreenProps<"Proof">): ReactNode {
  // The version on the card is a saved one, so the card shows what was saved.
  const mockup = useEditorSession()?.kept;
  return mockup && <ProofOf mockup={mockup} navigation={navigation} />;
}

const useStyles = makeStyles((colors) => ({
  card: { alignSelf: "center", borderWidth: 1, borderColor: colors.rule },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  share: { minWidth: 148 },
}));
