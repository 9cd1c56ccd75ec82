import type { ReactNode } from "react";
import { View } from "react-native";

import type { Mockup } from "@/model/mockup";
import type { Settings } from "@/model/settings";
import { contactLine } from "@/model/shopProfile";
import { patchFacts } from "@/render/designFacts";
import { patchesOf } from "@/render/lineup";
import { SchemeContext } from "@/ui/theme";
import { palettes } from "@/ui/tokens";

import { CloseUp } from "./CloseUp";
import { CARD_UNITS, Ink, MARGIN_UNITS, type Paper, PaperContext, Print, useUnit } from "./paper";
import { proofRows, SHOP_LOGO, type Tile } from "./proofPictures";
import { Watermark } from "./Watermark";

export interface Proof {
  mockup: Mockup;
  shop: Pick<Settings, "shopName" | "shopContact" | "shopLogoUri" | "units">;
  /** Written out. */
  date: string;
  watermark: boolean;
}

const PAPER_WHITE = "#ffffff";
const colors = palettes.light;
/** More than a caption or the close-up ever takes. */
const CAPTION_UNITS = 70;
const CLOSE_UP_UNITS = 230;

const tileUnits = (across: number): number => (CARD_UNITS - 12) / Math.max(1.3, across);

function Letterhead({ mockup, shop, date }: Proof): ReactNode {
  const unit = useUnit();
  return (
    <View style={{ padding: MARGIN_UNITS * unit, paddingBottom: 12 * unit, gap: 10 * unit }}>
      <View style={{ flexDirection: "row", alignItems: "center", gap: 8 * unit }}>
        {shop.shopLogoUri && (
          <Print name={SHOP_LOGO} label="Shop logo" style={{ width: 36 * unit, height: 36 * unit }} />
        )}
        <Ink size={14} variant="strong" style={{ flex: 1 }}>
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

function Hat({ tile, sideUnits }: { tile: Tile; sideUnits: number }): ReactNode {
  const unit = useUnit();
  const side = sideUnits * unit;
  const height = side / Math.max(1, tile.worn.photoFit?.aspect ?? 1);
  const centered = { textAlign: "center", paddingHorizontal: 4 * unit } as const;
  return (
    <View style={{ width: side }} testID="proof-hat">
      <Print name={tile.key} label={`${tile.title} ${tile.caption}`} style={{ width: side, height }} />
      <Ink size={10.5} variant="strong" style={centered}>
        {tile.title}
      </Ink>
      {tile.caption !== "" && (
        <Ink size={10} color="muted" style={centered}>
          {tile.caption.replaceAll("/", " / ")}
        </Ink>
      )}
    </View>
  );
}

function Pictures({ mockup, shop, watermark }: Proof): ReactNode {
  const unit = useUnit();
  const rows = proofRows(mockup);
  const sideUnits = tileUnits(rows[0]?.length ?? 1);
  const { widthIn, heightIn } = patchesOf(mockup)[0] ?? mockup.patch;
  return (
    <View
      style={{ backgroundColor: colors.stage, paddingTop: 6 * unit, paddingBottom: 12 * unit, gap: 6 * unit }}
    >
      {rows.map((row) => (
        <View key={row[0]?.key} style={{ flexDirection: "row", justifyContent: "center" }}>
          {row.map((tile) => (
            <Hat key={tile.key} tile={tile} sideUnits={sideUnits} />
          ))}
        </View>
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

function SmallPrint({ mockup, shop }: Proof): ReactNode {
  const unit = useUnit();
  return (
    <View style={{ padding: MARGIN_UNITS * unit, paddingTop: 14 * unit, gap: 10 * unit }}>
      <View style={{ flexDirection: "row", flexWrap: "wrap", rowGap: 9 * unit }}>
        {patchFacts(mockup, shop.units).map(({ label, value }) => (
          <View key={label} style={{ width: "33.3%", paddingRight: 8 * unit }}>
            <Ink size={9.5} variant="label" color="muted">
              {label}
            </Ink>
            <Ink size={11} variant="strong">
              {value}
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
        <View style={{ width, backgroundColor: PAPER_WHITE }}>
          <Letterhead {...proof} />
          <Pictures {...proof} />
          <SmallPrint {...proof} />
        </View>
      </PaperContext>
    </SchemeContext>
  );
}
