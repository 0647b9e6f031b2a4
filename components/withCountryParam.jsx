import { useLocalSearchParams } from 'expo-router';
import { getCountry } from '../utils/countries';
import NotFoundState from './NotFoundState';

/** Wraps a route under countries/[iso2] and passes it the `country` that its URL names. */
export default function withCountryParam(CountryScreen) {
  return function CountryRoute() {
    const country = getCountry(useLocalSearchParams().iso2?.toUpperCase());
    return country ? <CountryScreen key={country.iso2} country={country} /> : <NotFoundState />;
  };
}
