export * from './ChosenOffer';
export * from './NothingNearbyState';
export * from './OfferFormScreen';
export {EarningsBanner} from './OfferPrice';
export * from './OwnerContactCard';
export * from './OwnOfferCard';
export * from './OwnOfferList';
export * from './OwnOfferSection';
