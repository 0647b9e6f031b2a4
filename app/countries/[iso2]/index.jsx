import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import CountryActions from '../../../components/country/CountryActions';
import CountryHeading from '../../../components/country/CountryHeading';
import PartnerProgressList from '../../../components/country/PartnerProgressList';
import Sheet from '../../../components/Sheet';
import withCountryParam from '../../../components/withCountryParam';
import { selectCountryProgress } from '../../../store/countryProgress';
import { mapFocusChanged } from '../../../store/ui';

function CountrySheet({ country }) {
  const dispatch = useDispatch();
  const progress = useSelector((state) => selectCountryProgress(state, country.iso2));

  useEffect(() => {
    dispatch(mapFocusChanged(country.iso2));
    return () => dispatch(mapFocusChanged(null));
  }, [country.iso2, dispatch]);

  return (
    <Sheet>
      <CountryHeading country={country} status={progress.status} />
      <PartnerProgressList progress={progress} />
      <CountryActions country={country} progress={progress} />
    </Sheet>
  );
}

export default withCountryParam(CountrySheet);
