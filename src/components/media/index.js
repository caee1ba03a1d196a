export {Thumbnail} from './Photo';
export * from './PhotoGrid';
export * from './PhotosField';
export * from './RemovePhotoButton';
export * from './useVoicePlayback';
export * from './VoiceField';
export * from './VoicePlayer';
