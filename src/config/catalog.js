export const TRADE_ICONS = {
  ac_hvac: 'air-conditioner',
  plumbing: 'pipe-wrench',
  electrical: 'lightning-bolt-outline',
  painting: 'format-paint',
  tiling: 'view-grid-outline',
  carpentry: 'hand-saw',
  gypsum_fitout: 'ceiling-light-outline',
  masonry: 'wall',
  waterproofing: 'water-off-outline',
  handyman: 'tools',
  labour: 'account-hard-hat-outline',
  building_materials: 'truck-outline',
};

export const SHOP_CATEGORY_ICONS = {
  cement_blocks: 'wall',
  sand_aggregates: 'dump-truck',
  steel: 'fence',
  timber: 'hand-saw',
  tiles: 'view-grid-outline',
  paint: 'format-paint',
  gypsum: 'layers-outline',
  plumbing: 'pipe',
  electrical: 'lightning-bolt-outline',
  waterproofing: 'water-off-outline',
  tools: 'tools',
};

export const ROLE_ICONS = {
  client: 'home-outline',
  pro: 'account-hard-hat-outline',
  shop: 'storefront-outline',
};

export const PRO_KINDS = ['technician', 'company', 'labour'];

export const UNITS = [
  'bag',
  'piece',
  'box',
  'kg',
  'tonne',
  'metre',
  'square_metre',
  'cubic_metre',
  'litre',
  'roll',
  'sheet',
  'truckload',
];

/** The materials that the request form suggests, each with its usual unit. */
export const COMMON_MATERIAL_UNITS = {
  cement: 'bag',
  blocks: 'piece',
  sand: 'cubic_metre',
  rebar: 'tonne',
  floor_tiles: 'square_metre',
  wall_paint: 'litre',
  gravel: 'cubic_metre',
  white_cement: 'bag',
  tile_adhesive: 'bag',
  grout: 'kg',
  gypsum_board: 'sheet',
  plywood: 'sheet',
  timber: 'piece',
  pvc_pipe: 'metre',
  cable: 'roll',
  membrane: 'roll',
  screws: 'box',
};
