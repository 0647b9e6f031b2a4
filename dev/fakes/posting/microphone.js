import { recordStream, stopStream } from './streams';

// About 190 ms at 44.1 kHz, so that no sound falls between two status reads.
const ANALYSIS_SAMPLE_COUNT = 8192;

function measureDecibels(analyser) {
  const samples = new Float32Array(ANALYSIS_SAMPLE_COUNT);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return 10 * Math.log10(meanSquare);
}

async function startRecording() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: ANALYSIS_SAMPLE_COUNT });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const { recorder, result } = recordStream(stream, 'audio/webm');
  const startTime = Date.now();

  return {
    getStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationSec: (Date.now() - startTime) / 1000,
      decibels: measureDecibels(analyser),
    }),
    stop() {
      recorder.stop();
      stopStream(stream);
      audioContext.close();
      return result;
    },
  };
}

export function useMicrophone() {
  return { startRecording };
}
