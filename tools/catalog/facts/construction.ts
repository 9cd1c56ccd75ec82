import type { HatFacts } from "./schema";

/** The baked construction that is nearest to a model. */
export function constructionOf({ name, style, construction }: HatFacts): string {
  const { panels, structured, bill, back, closure, cuff, pom, visor, rope, foam } = construction;
  if (style === "beanie") return pom ? "beanie-pom" : cuff ? "beanie-cuffed" : "beanie-uncuffed";
  if (style === "bucket") return "bucket";
  if (visor) return "visor";
  if (name.includes("Camper")) return "camper";
  if (foam) return rope ? "trucker-foam-rope" : "trucker-foam";
  if (panels === 7 && bill === "flat") return "seven-panel";
  if (closure === "stretch")
    return bill === "flat" ? "fitted-flat" : back === "mesh" ? "fitted-mesh" : "fitted-curved";
  if (back === "mesh") {
    if (rope) return "trucker-rope";
    if (bill === "flat") return panels === 5 ? "trucker-5-flat" : "trucker-flat";
    if (!structured) return "trucker-soft";
    return panels === 5 ? "trucker-5" : "trucker-6";
  }
  if (rope) return "rope";
  if (bill === "flat") return panels === 5 ? "five-panel-flat" : "snapback-flat";
  if (!structured) return closure === "hook-and-loop" ? "dad-strap" : "dad";
  if (panels === 5 && closure === "snapback") return "five-panel";
  return closure === "snapback" ? "structured" : "structured-strap";
}
