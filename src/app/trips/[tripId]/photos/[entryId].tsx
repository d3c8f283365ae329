export { PhotoViewerScreen as default } from '../../../../features/trips/photos/photo-viewer-screen';
