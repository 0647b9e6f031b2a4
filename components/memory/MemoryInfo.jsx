import { StyleSheet, View } from 'react-native';
import { getMemoryDate } from '../../utils/album/memories';
import { getCountry } from '../../utils/countries';
import { formatDate } from '../../utils/dates';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Chip from '../Chip';
import { useAuthor } from './useAuthor';

const MAX_HEADING_LENGTH = 70;

/** A memory's caption, author, date, country and trip. */
export default function MemoryInfo({ memory }) {
  const author = useAuthor(memory.authorId);
  const { caption, tripTitle } = memory;
  return (
    <View style={styles.info}>
      {caption && (
        <AppText selectable variant={caption.length > MAX_HEADING_LENGTH ? 'bodyBold' : 'heading'}>
          {caption}
        </AppText>
      )}
      <View style={styles.details}>
        <View style={styles.byline}>
          <Avatar person={author.person} color={author.color} size={28} />
          <AppText color="textSecondary" style={styles.bylineText}>
            {author.name} · {formatDate(getMemoryDate(memory))}
          </AppText>
        </View>
        <Chip label={getCountry(memory.iso2).name} />
        {tripTitle && <Chip label={tripTitle} icon="airplane" color="partner" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  info: { gap: SPACING.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  bylineText: { flexShrink: 1 },
});
