import { router } from 'expo-router';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** A ListRow that opens the route `href`. */
export default function LinkRow({ href, ...rowProps }) {
  return (
    <ListRow
      onPress={() => router.navigate(href)}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}
