// Photos and videos sit on black, under white controls, in both themes.
export const MEDIA_BACKGROUND = '#000000';
export const MEDIA_SCRIM = 'rgba(10, 8, 14, 0.66)';
