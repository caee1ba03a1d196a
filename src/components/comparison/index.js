export * from './Comparison';
export * from './NoteCell';
export * from './OfferConfirmation';
export * from './PriceBreakdown';
export * from './PriceCell';
export * from './ProviderHeading';
