// Records of `server/dev/seed/`. All variants share them, so a scene that changes data uses `factory`.

export const SEED_PHONES = {
  client: '+971500000001',
  arabicClient: '+971500000002',
  pro: '+971500000011',
  company: '+971500000012',
  newPro: '+971500000013',
  shop: '+971500000031',
};

export const SEED_JOBS = {
  withoutQuotes: 'Paint two bedrooms',
  withOneQuote: 'Wardrobe door will not close',
  withThreeQuotes: 'Kitchen sink is leaking',
  withSevenQuotes: 'Fit a rain shower in the guest bathroom',
  hired: 'AC is not cooling',
  cancelled: 'Two helpers to clear the store room',
  expired: 'Replace cracked tiles in the hallway',
  inArabic: 'مضخة الماء لا تتوقف عن العمل',
  newInFeed: 'Kitchen tap drips all night',
  withHiredQuote: 'Put up two shelves in the study',
  withDeclinedQuote: 'تنظيف خزان الماء وتغيير العوامة',
};

export const SEED_REQUESTS = {
  withoutReplies: 'Washable emulsion',
  withThreeReplies: 'Cement, 50 kg + Washed sand',
  withThirtyItems: 'Hollow blocks',
  accepted: 'Interlock pavers',
  expired: 'Beige floor tiles',
  newInInbox: 'Cement, 50 kg + Gravel',
  withDeclinedReply: 'Tile adhesive',
};
