// In the browser, a file's URI is an object URL.

export async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Resolves to a video element that shows the first frame of `uri`. */
export function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`cannot decode the video at ${uri}`));
  });
}

/** Draws `region` of `image` at `size` and resolves to `{ uri, width, height }` of a JPEG. */
export async function drawJpeg(image, { region, size, quality }) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  const { originX = 0, originY = 0, width, height } = region;
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, originX, originY, width, height, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), ...size };
}

export function drawVideoFrame(video) {
  const size = { width: video.videoWidth, height: video.videoHeight };
  return drawJpeg(video, { region: size, size, quality: 0.95 });
}
