import { useEffect, useImperativeHandle } from 'react';
import { createTestServices } from './createTestServices';
import { createOpenState } from './fixtures';

export const PHOTO_SOURCE = {
  kind: 'photo',
  uri: 'file:///cache/IMG_1.heic',
  fileName: 'IMG_1.heic',
  takenAt: '2025-03-02',
};

export const VIDEO_SOURCE = {
  kind: 'video',
  uri: 'file:///cache/VID_1.mp4',
  fileName: 'VID_1.mp4',
  contentType: 'video/mp4',
  durationSec: 12.4,
};

/** Routes of a server with Italy open that accepts every upload. Keys count up from key-1. */
export function createPostingRoutes(overrides) {
  let keyCount = 0;
  return {
    'GET /states': { states: [createOpenState('IT')] },
    'GET /trips': { trips: [] },
    'GET /memories': { memories: [], nextCursor: null },
    'POST /media/upload-url': () => {
      keyCount += 1;
      const mediaKey = `key-${keyCount}`;
      return { mediaKey, url: `https://storage.example.com/${mediaKey}`, headers: {} };
    },
    'POST /memories': ({ body }) => body,
    ...overrides,
  };
}

function createPendingFiles() {
  const paths = new Set();
  return {
    paths,
    storeFile: jest.fn(async (_uri, path) => paths.add(path)),
    getFileUri: async (path) => `file:///documents/${path}`,
    deleteDirectory: async (directory) =>
      paths.forEach((path) => path.startsWith(`${directory}/`) && paths.delete(path)),
    deleteTemporaryFile: jest.fn(async () => {}),
  };
}

function createCameraFake() {
  let finishRecording;
  const camera = {
    takePhoto: jest.fn(async () => ({ uri: 'file:///cache/capture.jpg' })),
    recordVideo: jest.fn(({ maxDurationSec }) =>
      new Promise((resolve) => {
        finishRecording = resolve;
        setTimeout(resolve, maxDurationSec * 1000);
      }).then(() => ({ uri: 'file:///cache/capture.mp4', contentType: 'video/mp4' })),
    ),
    stopRecording: () => finishRecording(),
  };
  function CameraPreview({ ref, onReady, ...props }) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => {
      Object.assign(camera, { props });
      onReady();
    });
    return null;
  }
  return { camera, CameraPreview };
}

function createMicrophoneFake() {
  const microphone = {
    isInterrupted: false,
    startRecording: jest.fn(async () => {
      const startTime = Date.now();
      return {
        getStatus: () =>
          microphone.isInterrupted
            ? { isRecording: false, durationSec: 0 }
            : { isRecording: true, durationSec: (Date.now() - startTime) / 1000, decibels: -25 },
        stop: async () => ({ uri: 'file:///cache/voice.m4a', contentType: 'audio/mp4' }),
      };
    }),
    useMicrophone: () => microphone,
  };
  return microphone;
}

/** `createTestServices` with in-memory counterparts of services/posting. */
export function createPostingServices() {
  const createImage = async (uri) => ({ uri: `${uri}.jpg`, width: 400, height: 300 });
  return createTestServices({
    ...createCameraFake(),
    microphone: createMicrophoneFake(),
    pendingFiles: createPendingFiles(),
    fileUploader: { getFileSize: jest.fn(async () => 1000), putFile: jest.fn(async () => 200) },
    mediaEncoder: { encodeJpeg: jest.fn(createImage), extractVideoFrame: jest.fn(createImage) },
    mediaPicker: {
      pickMedia: jest.fn(async () => [PHOTO_SOURCE]),
      getInterruptedPick: jest.fn(async () => []),
    },
    permissions: {
      checkPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
    },
  });
}

export function getMemoryBodies(server) {
  return server.getRequests('POST /memories').map(({ body }) => body);
}
