import * as Clipboard from 'expo-clipboard';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectInviteCode, selectIsPaired } from '../../store/account';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { toastShown } from '../../store/ui';
import { getErrorMessage } from '../../utils/api/errors';
import { formatTimeLeft } from '../../utils/dates';
import { useNow } from '../../utils/hooks/useNow';
import { createInvitationMessage } from '../../utils/inviteCode';
import Button from '../Button';
import Chip from '../Chip';
import Footnote from '../Footnote';
import Notice from '../Notice';
import CodeTiles from './CodeTiles';
import PairingCard from './PairingCard';

export default function CreateCodePanel() {
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const isPaired = useSelector(selectIsPaired);
  const inviteCode = useSelector(selectInviteCode);
  const [createInviteCode, { error, isLoading, isUninitialized }] =
    api.useCreateInviteCodeMutation();

  const code = Date.parse(inviteCode?.expiresAt) > now ? inviteCode.code : null;
  const needsFirstCode = !code && isUninitialized && isOnline && !isPaired;
  useEffect(() => {
    if (needsFirstCode) createInviteCode();
  }, [needsFirstCode, createInviteCode]);

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    dispatch(toastShown('Code copied'));
  }

  if (!code) {
    return (
      <>
        <PairingCard>
          <CodeTiles code="" />
        </PairingCard>
        {error && <Notice title={getErrorMessage(error)} />}
        <Button
          label="Create a code"
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={createInviteCode}
        />
      </>
    );
  }

  return (
    <>
      <PairingCard>
        <CodeTiles
          code={code}
          accessible
          role="img"
          aria-label={`Your code: ${[...code].join(' ')}`}
        />
        <Chip
          icon="time-outline"
          color="onOcean"
          label={`Expires in ${formatTimeLeft(inviteCode.expiresAt, now)}`}
        />
      </PairingCard>
      {error && <Notice title={getErrorMessage(error)} />}
      <Button
        label="Share code"
        icon="share-outline"
        onPress={() => sharing.shareText(createInvitationMessage(code))}
      />
      <Button label="Copy" icon="copy-outline" variant="secondary" onPress={copyCode} />
      <Footnote>Waiting for your partner to join…</Footnote>
      <Button
        label="Replace this code"
        variant="plain"
        isCompact
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={createInviteCode}
      />
    </>
  );
}
