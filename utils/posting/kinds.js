export const KIND_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice note' };
export const KIND_ICONS = { photo: 'image', video: 'videocam', voice: 'mic' };
