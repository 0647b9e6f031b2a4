import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPaired, selectPartnerName } from '../../store/account';
import { formatDate } from '../../utils/dates';
import { SPACING } from '../../utils/theme';
import Button from '../Button';
import Footnote from '../Footnote';
import AskPartnerButton from './AskPartnerButton';
import UndoScratchButton from './UndoScratchButton';

function getFootnote({ status, openedAt }, countryName, partnerName) {
  if (status === 'open') return `Opened together on ${formatDate(openedAt)}.`;
  if (status === 'myTurn') return `Finish yours and ${countryName} opens for you both.`;
  if (status === 'partnerTurn') return `It opens as soon as ${partnerName} scratches it too.`;
  if (status === 'syncing') return "It opens as soon as you're back online.";
  return "It comes to color when you've both scratched it.";
}

export default function CountryActions({ country, progress }) {
  const isPaired = useSelector(selectIsPaired);
  const partnerName = useSelector(selectPartnerName);
  const isOpen = progress.status === 'open';

  const openScreen = (screenName) =>
    router.replace(isPaired ? `/countries/${country.iso2}/${screenName}` : '/pairing');

  return (
    <View style={styles.actions}>
      {isOpen ? (
        <>
          <Button label="Memories" icon="images" onPress={() => openScreen('album')} />
          <Button
            label="Save trip"
            icon="airplane"
            variant="secondary"
            onPress={() => openScreen('trip')}
          />
        </>
      ) : (
        <Button
          label="Scratch"
          icon="sparkles"
          disabled={progress.isMineFinished}
          onPress={() => openScreen('scratch')}
        />
      )}
      {!progress.isPartnerFinished && <AskPartnerButton country={country} progress={progress} />}
      <Footnote>{getFootnote(progress, country.name, partnerName)}</Footnote>
      {!isOpen && progress.myProgress > 0 && <UndoScratchButton country={country} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md } });
