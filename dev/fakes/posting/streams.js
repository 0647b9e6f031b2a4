export function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

/** Starts recording. `result` resolves to `{ uri, contentType }` once `recorder` has stopped. */
export function recordStream(stream, contentType) {
  const recorder = new MediaRecorder(stream, { mimeType: contentType });
  const result = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      const uri = URL.createObjectURL(new Blob([data], { type: contentType }));
      resolve({ uri, contentType });
    };
  });
  recorder.start();
  return { recorder, result };
}
