import { useMemo } from 'react';

function createPlayer(source) {
  const listeners = new Set();
  return {
    source,
    isLoaded: true,
    currentStatus: { playing: false, currentTime: 0 },
    play: jest.fn(),
    seekTo: jest.fn(async () => {}),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
  };
}

export const useAudioPlayer = jest.fn(function useAudioPlayer(source) {
  return useMemo(() => createPlayer(source), [source]);
});
export const setAudioModeAsync = jest.fn(async () => {});
