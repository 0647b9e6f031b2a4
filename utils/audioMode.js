// iOS resets every field that a call to `setAudioModeAsync` omits. Its defaults obey the silent
// switch and mix with other apps' music.
export const PLAYBACK_AUDIO_MODE = {
  allowsRecording: false,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};
