import type { ReactNode } from "react";
import { View } from "react-native";

import type { Mockup } from "@/model/mockup";
import type { Settings } from "@/model/settings";
import { contactLine } from "@/model/shopProfile";
import { type Fact, patchFacts } from "@/render/designFacts";
import { patchesOf } from "@/render/lineup";
import { SchemeContext } from "@/ui/theme";
import { palettes } from "@/ui/tokens";

import { CloseUp } from "./CloseUp";
import { CARD_UNITS, Ink, MARGIN_UNITS, type Paper, PaperContext, Print, useUnit } from "./paper";
import { proofRows, SHOP_LOGO, type Tile } from "./proofPictures";
import { Watermark } from "./Watermark";

export interface Proof {
  mockup: Mockup;
  shop: Pick<Settings, "shopName" | "shopContact" | "units">;
  logoAspect?: number;
  /** Written out. */
  date: string;
  watermark: boolean;
}

const PAPER_WHITE = "#ffffff";
const LOGO_UNITS = { width: 84, height: 36 };
const LONG_NAME_LENGTH = 36;
const colors = palettes.light;
/** More than a caption or the close-up ever takes. */
const CAPTION_UNITS = 70;
const CLOSE_UP_UNITS = 230;

const tileUnits = (across: number): number => (CARD_UNITS - 12) / Math.max(1.3, across);

function Letterhead({ mockup, shop, logoAspect, date }: Proof): ReactNode {
  const unit = useUnit();
  const logoWidth = Math.min(LOGO_UNITS.width, LOGO_UNITS.height * (logoAspect ?? 0)) * unit;
  return (
    <View style={{ padding: MARGIN_UNITS * unit, paddingBottom: 12 * unit, gap: 10 * unit }}>
      <View style={{ flexDirection: "row", alignItems: "center", gap: 8 * unit }}>
        {logoAspect !== undefined && (
          <Print
            name={SHOP_LOGO}
            label="Shop logo"
            style={{ width: logoWidth, height: logoWidth / logoAspect }}
          />
        )}
        <Ink size={shop.shopName.length > LONG_NAME_LENGTH ? 11 : 14} variant="strong" style={{ flex: 1 }}>
          {shop.shopName}
        </Ink>
        <Ink size={28} variant="display" color="accent">
          Proof
        </Ink>
      </View>
      <View style={{ height: 1.5 * unit, backgroundColor: colors.text }} />
      <View style={{ flexDirection: "row", gap: 12 * unit }}>
        <View style={{ flex: 1 }}>
          <Ink size={17} variant="strong">
            {mockup.title || "Custom patch hat"}
          </Ink>
          {mockup.customerName && (
            <Ink size={11} color="muted">
              For {mockup.customerName}
            </Ink>
          )}
        </View>
        <View style={{ alignItems: "flex-end", paddingTop: 4 * unit }}>
          <Ink size={13} variant="label">
            Version {mockup.version}
          </Ink>
          <Ink size={11} color="muted">
            {date}
          </Ink>
        </View>
      </View>
    </View>
  );
}

/** The captions are a row of their own, so that they can lie over the watermark. */
function HatRow({ tiles, sideUnits }: { tiles: Tile[]; sideUnits: number }): ReactNode {
  const unit = useUnit();
  const width = sideUnits * unit;
  const row = { flexDirection: "row", justifyContent: "center" } as const;
  return (
    <>
      <View style={[row, { alignItems: "center" }]}>
        {tiles.map(({ key, title, caption, worn }) => (
          <Print
            key={key}
            name={key}
            label={`${title} ${caption}`}
            style={{ width, height: width / Math.max(1, worn.photoFit?.aspect ?? 1) }}
          />
        ))}
      </View>
      <View style={[row, { zIndex: 1, paddingTop: 2 * unit, paddingBottom: 6 * unit }]} collapsable={false}>
        {tiles.map(({ key, title, caption }) => (
          <View key={key} style={{ width, paddingHorizontal: 4 * unit }} testID="proof-hat">
            <Ink size={10.5} variant="strong" style={{ textAlign: "center" }}>
              {title}
            </Ink>
            {caption !== "" && (
              <Ink size={10} color="muted" style={{ textAlign: "center" }}>
                {caption.replaceAll("/", "\u00a0/ ")}
              </Ink>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

function Pictures({ mockup, shop, watermark }: Proof): ReactNode {
  const unit = useUnit();
  const rows = proofRows(mockup);
  const sideUnits = tileUnits(rows[0]?.length ?? 1);
  const { widthIn, heightIn } = patchesOf(mockup)[0] ?? mockup.patch;
  return (
    <View style={{ backgroundColor: colors.stage, paddingTop: 6 * unit, paddingBottom: 12 * unit }}>
      {rows.map((row) => (
        <HatRow key={row[0]?.key} tiles={row} sideUnits={sideUnits} />
      ))}
      <CloseUp widthIn={widthIn} heightIn={heightIn} units={shop.units} />
      {watermark && (
        <Watermark
          shopName={shop.shopName}
          heightUnits={rows.length * (sideUnits + CAPTION_UNITS) + CLOSE_UP_UNITS}
        />
      )}
    </View>
  );
}

/** Short facts sit three across, and a long one has a row to itself. Wording that wrapped would read as two lines. */
const isShort = ({ label, value }: Fact): boolean =>
  value.split("\n").every((line) => line.length <= (label === "Wording" ? 12 : 20));

function SmallPrint({ mockup, shop }: Proof): ReactNode {
  const facts = patchFacts(mockup, shop.units);
  const unit = useUnit();
  return (
    <View style={{ padding: MARGIN_UNITS * unit, paddingTop: 14 * unit, gap: 10 * unit }}>
      <View style={{ flexDirection: "row", flexWrap: "wrap", rowGap: 9 * unit }}>
        {[...facts.filter(isShort), ...facts.filter((fact) => !isShort(fact))].map((fact) => (
          <View key={fact.label} style={{ width: isShort(fact) ? "33.3%" : "100%", paddingRight: 8 * unit }}>
            <Ink size={9.5} variant="label" color="muted">
              {fact.label}
            </Ink>
            <Ink size={11} variant="strong">
              {fact.value}
            </Ink>
          </View>
        ))}
      </View>
      <View style={{ height: 0.7 * unit, backgroundColor: colors.rule }} />
      <View style={{ gap: 4 * unit }}>
        <Ink size={10} color="muted">
          Please check the spelling, size and placement: what you approve is what gets made. Colors on a
          screen are approximate.
        </Ink>
        {shop.shopContact !== "" && (
          <Ink size={10} variant="caption">
            {contactLine(shop.shopContact)}
          </Ink>
        )}
      </View>
    </View>
  );
}

/** Ordinary views and images on white paper, in both themes, so that view-shot can capture it. */
export function ProofCard({
  proof,
  width,
  ...paper
}: { proof: Proof; width: number } & Omit<Paper, "unit">): ReactNode {
  return (
    <SchemeContext value="light">
      <PaperContext value={{ ...paper, unit: width / CARD_UNITS }}>
        <View style={{ width, backgroundColor: PAPER_WHITE }} testID="proof-paper">
          <Letterhead {...proof} />
          <Pictures {...proof} />
          <SmallPrint {...proof} />
        </View>
      </PaperContext>
    </SchemeContext>
  );
}
