// Imported on demand in place of the package, whose .mjs file Metro's development server cannot load on demand.
export { parse } from "opentype.js";
