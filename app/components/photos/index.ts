export { PhotoCard } from './PhotoCard';
export { PhotoImage } from './PhotoImage';
export { PhotoNotice } from './PhotoNotice';
export { PhotoStrip } from './PhotoStrip';
export { SuggestedPhotos } from './SuggestedPhotos';
export { Thumbnail } from './Thumbnail';
export { useAddPhotos } from './useAddPhotos';
export { useOpenPhotoViewer } from './useOpenPhotoViewer';
