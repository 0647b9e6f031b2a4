import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPartner, selectUser } from '../../store/account';
import { toWholePercent } from '../../utils/text';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

function ScratchState({ progress, isFinished, isFinishPending }) {
  if (!isFinished) {
    const percent = toWholePercent(progress);
    return (
      <AppText color="textSecondary">{percent > 0 ? `${percent}% scratched` : 'Not yet'}</AppText>
    );
  }
  const color = isFinishPending ? 'gold' : 'partner';
  return (
    <View style={styles.state}>
      <Icon name={isFinishPending ? 'cloud-upload' : 'checkmark-circle'} size={18} color={color} />
      <AppText variant="bodyBold" color={color}>
        {isFinishPending ? 'Waiting to sync' : 'Scratched'}
      </AppText>
    </View>
  );
}

export default function PartnerProgressList({ progress }) {
  const user = useSelector(selectUser);
  const partner = useSelector(selectPartner);

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar person={user} color="accent" />}
        label="You"
        trailing={
          <ScratchState
            progress={progress.myProgress}
            isFinished={progress.isMineFinished}
            isFinishPending={progress.isFinishPending}
          />
        }
      />
      <ListRow
        leading={<Avatar person={partner ?? { displayName: '?' }} color="partner" />}
        label={partner?.displayName ?? 'Partner'}
        labelLineCount={1}
        trailing={
          partner ? (
            <ScratchState
              progress={progress.partnerProgress}
              isFinished={progress.isPartnerFinished}
            />
          ) : (
            <AppText color="textSecondary">Not connected</AppText>
          )
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ state: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
