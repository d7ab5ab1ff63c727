// One lazy chunk for both. Metro would put the gesture library of two chunks into the first load.
export { default as ImageViewer } from './image/ImageViewer';
export { default as MediaViewer } from './media/MediaViewer';
