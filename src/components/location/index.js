export * from './AddressFields';
export * from './AreaCard';
export * from './LocationField';
export {PinMap} from './MapCanvas';
