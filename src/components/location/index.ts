export { CitySearch } from './city-search';
export { CurrentLocationButton } from './current-location-button';
export { formatDistance } from './format-distance';
