import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useRef } from 'react';
import { PLAYBACK_AUDIO_MODE } from '../../utils/audioMode';

const PLAYER_OPTIONS = { updateInterval: 100 };

/** Plays `uri` from `startSec` while mounted. `onInterrupt` reports a pause by the system. */
export default function AudioPlayback({ uri, startSec, onProgress, onEnd, onInterrupt, onError }) {
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const phaseRef = useRef('loading');

  async function startPlayer() {
    phaseRef.current = 'starting';
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    if (startSec > 0 && phaseRef.current === 'starting') await player.seekTo(startSec);
    if (phaseRef.current === 'starting') player.play();
  }

  const handleStatus = useEffectEvent((status) => {
    if (status.error) {
      onError();
    } else if (status.didJustFinish) {
      onEnd();
    } else if (phaseRef.current === 'loading') {
      if (player.isLoaded) startPlayer().catch(onError);
    } else if (status.playing) {
      phaseRef.current = 'playing';
      onProgress(status.currentTime);
    } else if (phaseRef.current === 'playing' && !status.isBuffering) {
      onInterrupt();
    }
  });

  useEffect(() => {
    phaseRef.current = 'loading';
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      handleStatus(status),
    );
    handleStatus(player.currentStatus);
    return () => {
      // A released native player throws on every call.
      phaseRef.current = 'released';
      subscription.remove();
    };
  }, [player]);

  return null;
}
