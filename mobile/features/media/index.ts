export { AddPhotoButton } from './AddPhotoButton';
export { PhotoCarousel } from './PhotoCarousel';
export { useGallery } from './useGallery';
export { usePhotoUpload } from './usePhotoUpload';
