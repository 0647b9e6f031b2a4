import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSubmittedItems } from '../../store/uploads/selectors';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';
import Button from '../Button';
import OfflineNotice from '../OfflineNotice';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ScreenScrollView from '../ScreenScrollView';
import UploadList from './UploadList';

function goToAlbum(iso2) {
  router.dismissTo(`/countries/${iso2}/album`);
}

/** The uploads of one country. It gives way to that country's album when none is left. */
export default function PostProgress({ country: { iso2, name } }) {
  const items = useSelector((state) => selectSubmittedItems(state, iso2));
  const isFocused = useIsFocused();
  const isFinished = items.length === 0;
  const isStalled = !isFinished && items.every(({ failure }) => failure);

  useEffect(() => {
    if (isFinished && isFocused) goToAlbum(iso2);
  }, [isFinished, isFocused, iso2]);

  return (
    <Screen>
      <ScreenHeader title="Post memory" isModal />
      <ScreenScrollView>
        <View style={styles.summary}>
          <Landmark iso2={iso2} size={88} />
          <AppText variant="heading" align="center">
            {isStalled ? 'Not posted yet' : `Posting to ${name}`}
          </AppText>
          <AppText color="textSecondary" align="center">
            {isStalled
              ? "Nothing is lost. It's all still on your phone."
              : 'You can leave while it uploads.'}
          </AppText>
        </View>
        <OfflineNotice message="Uploading continues when you're back online." />
        <UploadList items={items} />
        <Button
          label="Go to album"
          variant="secondary"
          onPress={() => goToAlbum(iso2)}
          style={styles.button}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
  button: { marginTop: 'auto' },
});
