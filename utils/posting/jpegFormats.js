export const PHOTO_FORMAT = { maxSide: 4096, quality: 0.88 };
// The timeline shows thumbnails at the full width of the screen.
export const THUMBNAIL_FORMAT = { maxSide: 720, quality: 0.8 };
export const AVATAR_FORMAT = { maxSide: 512, quality: 0.85, isSquare: true };
