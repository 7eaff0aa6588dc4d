export { AddPhotoButton } from './AddPhotoButton';
export { PhotoCarousel } from './PhotoCarousel';
export { PhotoViewer } from './PhotoViewer';
export { useGallery } from './useGallery';
export { usePhotoUpload } from './usePhotoUpload';
