import StateMessage from '../StateMessage';

export default function EmptyCountryAlbum({ country, isOpen }) {
  return isOpen ? (
    <StateMessage
      illustration="emptyCountry"
      title="No memories yet"
      message={`Tap the plus to add a photo, a video or a voice note from ${country.name}.`}
    />
  ) : (
    <StateMessage
      illustration="emptyAlbum"
      title="Open this country together first"
      message="Its album starts once you have both scratched it."
    />
  );
}
