/**
 * The blanks that decorators ask for most (model-estimated), in the order the Catalog shows them, each with the
 * colorway on its card. Neighbors differ in shape and color, so that the first screens show the range.
 */
export const BEST_SELLERS: Record<string, string> = {
  "richardson-112": "Heather Grey/Black",
  "yp-classics-6606": "Caramel/Black",
  "richardson-256": "Navy/White",
  "yp-classics-6245cm": "Spruce",
  "richardson-115": "Heather Grey/Birch/Cardinal",
  "yp-classics-1501kc": "Gold",
  "richardson-112pfp": "Marsh Duck Camo/Loden",
  "yp-classics-6089m": "Black/Red",
  "richardson-168": "Pale Khaki/Loden",
  "flexfit-6277": "Maroon",
  "imperial-5054": "Powder Blue/Navy",
  "richardson-112fp": "Chocolate Chip/Birch",
  "otto-cap-39-165": "Royal/White",
  "richardson-111": "Texas Orange/Khaki",
  "yp-classics-6006": "Charcoal/White",
  "richardson-258": "White/Kelly",
  "port-authority-c402": "Flame Red/White",
  "carhartt-ct104597": "Carhartt Brown",
  "47-4700": "Columbia Blue",
  "yp-classics-7005": "Olive",
  "flexfit-6511": "Navy/White",
  "flexfit-5003": "Khaki",
  "richardson-112fpr": "Loden Green/Black",
  "sportsman-sp15": "Red",
  "yp-classics-6506": "Brown/Khaki",
  "new-era-ne400": "Charcoal/Deep Navy",
  "richardson-146r": "Rust",
  "richardson-113": "White/Navy/Red",
};
