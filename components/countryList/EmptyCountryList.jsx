import { router } from 'expo-router';
import Button from '../Button';
import StateMessage from '../StateMessage';

const EMPTY_FILTER_TEXTS = {
  myTurn: {
    title: "You're all caught up",
    message: 'Countries that your partner scratches first will wait for you here.',
  },
  partnerTurn: {
    title: 'Nothing is waiting for your partner',
    message: 'Scratch a country and it becomes their turn.',
  },
  open: {
    title: 'No open countries yet',
    message: "A country opens when you've both scratched it.",
  },
};

const NO_MATCH_TEXT = {
  title: 'No country found',
  message: 'Check the spelling or try another name.',
};

export default function EmptyCountryList({ query, filter }) {
  const text = (!query.trim() && EMPTY_FILTER_TEXTS[filter]) || NO_MATCH_TEXT;
  return (
    <StateMessage illustration="emptySearch" {...text}>
      {filter !== 'all' && (
        <Button
          label="Show all countries"
          variant="secondary"
          onPress={() => router.setParams({ filter: 'all' })}
        />
      )}
    </StateMessage>
  );
}
