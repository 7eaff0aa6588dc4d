export { usePhotoUpload } from './usePhotoUpload';
