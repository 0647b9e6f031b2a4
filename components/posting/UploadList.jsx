import { useState } from 'react';
import { createThemedStyles } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import PendingPostRow from './PendingPostRow';

/** A row for each of `items`. Rows past `collapsedCount` sit behind "Show all". */
export default function UploadList({ items, collapsedCount = Infinity, isCountryShown = false }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <Card>
      {visibleItems.map((item, index) => (
        <PendingPostRow
          key={item.id}
          item={item}
          isCountryShown={isCountryShown}
          style={index > 0 && styles.separator}
        />
      ))}
      {items.length > collapsedCount && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
