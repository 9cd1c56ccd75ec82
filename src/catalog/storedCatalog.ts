import type { Fabric, HatModel } from "@/model/hat";

import type { ColorFamily } from "./colorFamilies";

export interface CatalogFabric extends Fabric {
  name: string;
  family: ColorFamily;
}

export interface StoredColorway {
  id: string;
  name: string;
  /** An index into `fabrics` for each of HAT_PARTS. */
  parts: number[];
}

export interface StoredModel extends Omit<HatModel, "colorways"> {
  /** The colorway on the model's card. */
  coverId: string;
  colorways: StoredColorway[];
}

/** The shape of assets/catalog/catalog.json. Models are in shelf order, best sellers first. */
export interface StoredCatalog {
  fabrics: CatalogFabric[];
  models: StoredModel[];
}
