// A browser plays sound in the same element.
export { VideoPlayer as SoundPlayer } from './VideoPlayer.web';
