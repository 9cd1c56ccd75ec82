import catalogJson from "@assets/catalog/catalog.json";

import type { Colorway, HatModel, HatPart } from "@/model/hat";
import type { HatChoice } from "@/model/mockup";

import type { CatalogFabric, StoredCatalog, StoredColorway, StoredModel } from "./storedCatalog";
import { viewsOf } from "./views";

export interface CatalogColorway extends Colorway {
  parts: Record<HatPart, CatalogFabric>;
}

export interface CatalogHat extends HatModel {
  colorways: CatalogColorway[];
  /** The colorway that shows the model when the user has named none. */
  cover: CatalogColorway;
}

/** One model in one of its colorways. */
export interface Blank {
  hat: CatalogHat;
  colorway: CatalogColorway;
}

export const DEFAULT_HAT: HatChoice = { hatModelId: "richardson-112", colorwayId: "heather-grey_black" };

const stored = catalogJson as StoredCatalog;

function required<T>(value: T | undefined): T {
  if (value === undefined) throw new Error("catalog.json refers to something that it does not hold");
  return value;
}

function loadColorway({ id, name, parts }: StoredColorway, construction: string): CatalogColorway {
  const fabric = (slot: number): CatalogFabric => required(stored.fabrics[required(parts[slot])]);
  return {
    id,
    name,
    swatch: fabric(0).hex,
    parts: { front: fabric(0), back: fabric(1), bill: fabric(2), trim: fabric(3), thread: fabric(4) },
    get views() {
      return viewsOf(construction);
    },
  };
}

/** Colorways are unpacked when first asked for, so that start-up pays only for the cards on screen. */
function loadHat({ coverId, colorways: packed, ...facts }: StoredModel): CatalogHat {
  let colorways: CatalogColorway[] | undefined;
  return {
    ...facts,
    get colorways() {
      return (colorways ??= packed.map((colorway) => loadColorway(colorway, facts.construction)));
    },
    get cover() {
      return required(this.colorways.find(({ id }) => id === coverId));
    },
  };
}

const hats = stored.models.map(loadHat);
const hatsById = new Map(hats.map((hat) => [hat.id, hat]));

/** Every model, best sellers first. */
export function allHats(): CatalogHat[] {
  return hats;
}

export function findHat(hatModelId: string | null): CatalogHat | undefined {
  return hatModelId === null ? undefined : hatsById.get(hatModelId);
}

/** A choice, or a record that may have none, such as a photo mockup. */
type MaybeChoice = Record<keyof HatChoice, string | null>;

export function findColorway({ hatModelId, colorwayId }: MaybeChoice): Blank | undefined {
  const hat = findHat(hatModelId);
  const colorway = hat?.colorways.find(({ id }) => id === colorwayId);
  return hat && colorway && { hat, colorway };
}

export function choiceOf({ hat, colorway }: Blank): HatChoice {
  return { hatModelId: hat.id, colorwayId: colorway.id };
}

/** "Richardson 112" */
export function modelLabel(hat: HatModel): string {
  return `${hat.brand} ${hat.model}`;
}

/** "Richardson 112, Heather Grey/Black" */
export function hatLabel(choice: MaybeChoice): string {
  if (choice.hatModelId === null) return "Hat photo";
  const blank = findColorway(choice);
  return blank ? `${modelLabel(blank.hat)}, ${blank.colorway.name}` : "Hat not in this catalog";
}
