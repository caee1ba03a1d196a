/**
 * The interface between the app and the device. `index.js` builds it from the adapters in
 * `src/native/`; the preview and the tests pass their own implementations.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl Base URL of the API, without a trailing slash.
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the network transport of axios.
 * @property {SocketClient} socketClient
 * @property {PushService} pushService
 * @property {Storage} storage
 * @property {Connectivity} connectivity
 * @property {Permissions} permissions
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {PhotoPicker} photoPicker
 * @property {DraftFiles} draftFiles
 * @property {VoiceRecorder} voiceRecorder
 * @property {import('react').ComponentType<AudioPlayerProps>} AudioPlayer
 * @property {import('react').ComponentType<AuthenticatedImageProps>} AuthenticatedImage
 * @property {() => Promise<void>} clearImageCache Deletes the stored copies of downloaded images.
 * @property {import('react').ComponentType<MapViewProps> | null} MapView Null without a Maps key.
 * @property {{getCurrentPosition: () => Promise<Coordinates>}} location Rejects without a fix.
 * @property {DatePicker} datePicker
 * @property {Links} links
 * @property {{getLanguageCodes: () => string[]}} locale ISO 639-1 codes, most preferred first.
 * @property {LayoutDirection} layoutDirection
 * @property {() => void} restartApp Reloads the JavaScript bundle.
 * @property {{hide: () => Promise<void>}} splash The native launch screen.
 */

/** @typedef {{lat: number, lng: number}} Coordinates */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} SocketClient
 * @property {(token: string) => void} connect Replaces the connection; reconnects until `disconnect`.
 * @property {() => void} disconnect
 * @property {(listener: (message: {type: string}) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Requests the notification permission and resolves with
 *   this installation's token, also after a denial: foreground toasts need no permission.
 * @property {() => Promise<void>} unregister Discards the token and the displayed notifications.
 * @property {(listener: (notice: object) => void) => Unsubscribe} onMessage Receives the `notice` of
 *   each `push` socket message whose `pushToken` is this installation's token.
 * @property {(notice: {title: string, body: string, channelName: string, target: PushTarget}) => Promise<void>} display
 * @property {(listener: (target: PushTarget) => void) => Unsubscribe} onPress Also reports the
 *   notification that launched the app.
 */

/** @typedef {{jobId?: string, requestId?: string}} PushTarget */

/**
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isConnected: boolean) => void) => Unsubscribe} subscribe Reports the current
 *   state, then each change.
 */

/**
 * `denied` means that only the system settings can grant the permission. A denial after which the
 * system still shows its dialog leaves the status `undetermined`.
 *
 * @typedef {'undetermined' | 'granted' | 'denied'} PermissionStatus
 * @typedef {'camera' | 'microphone' | 'location'} PermissionName
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus Shows no dialog.
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 */

/**
 * The viewfinder, without controls. `capturePhoto` resolves with the URI of a temporary JPEG file
 * whose longest side is at most 1,600 px.
 *
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{capturePhoto: () => Promise<string>}>} ref
 * @property {boolean} isActive
 * @property {(error: Error) => void} onError Also called when the device has no camera.
 * @property {object} style
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(limit: number) => Promise<string[]>} pickPhotos Resolves with the URIs of at most
 *   `limit` temporary files, resized to 1,600 px; with an empty array when cancelled.
 */

/**
 * Durable storage for media that is not uploaded yet. Files are addressed by relative name, since
 * the app's directory can move between launches.
 *
 * @typedef {object} DraftFiles
 * @property {(temporaryUri: string, fileName: string) => Promise<void>} saveFile Moves the file.
 * @property {(fileName: string) => string} getFileUri
 * @property {(fileName: string, mimeType: string) => object} getUploadPart A value for `FormData.append`.
 * @property {() => Promise<string[]>} listFileNames
 * @property {(fileName: string) => Promise<void>} deleteFile Resolves for a missing file too.
 */

/**
 * @typedef {object} VoiceRecorder
 * @property {(onProgress: (progress: {elapsedMs: number, level: number}) => void) => Promise<void>} startRecording
 *   `level` is between 0 and 1. The caller enforces the duration limit.
 * @property {() => Promise<{uri: string, durationSeconds: number}>} stopRecording Resolves with a
 *   temporary AAC file.
 */

/**
 * Renders nothing visible. Playback starts on mount unless `isPaused` is set.
 *
 * @typedef {object} AudioPlayerProps
 * @property {import('react').Ref<{seekTo: (positionSeconds: number) => void}>} ref
 * @property {string} uri
 * @property {Record<string, string>} [headers]
 * @property {boolean} isPaused
 * @property {(positionSeconds: number) => void} onProgress
 * @property {() => void} onEnd
 * @property {(error: Error) => void} onError
 */

/**
 * Takes the props of `Image`, with `uri` and `headers` in place of `source`.
 *
 * @typedef {Omit<import('react-native').ImageProps, 'source'> & {uri: string, headers?: Record<string, string>}} AuthenticatedImageProps
 */

/**
 * Map tiles only: the app draws the pin and the circle over the centre. The map moves when `center`
 * changes to a value that `onCenterChange` did not report.
 *
 * @typedef {object} MapViewProps
 * @property {Coordinates} center
 * @property {number} spanKm Initial distance from the top edge to the bottom edge.
 * @property {(center: Coordinates) => void} [onCenterChange] Called after a gesture. Without it,
 *   gestures are disabled.
 * @property {object} style
 */

/**
 * @typedef {object} DatePicker
 * @property {'dialog' | 'inline'} presentation Whether a mounted `Calendar` opens a system dialog or
 *   renders in place.
 * @property {import('react').ComponentType<CalendarProps>} Calendar
 *
 * @typedef {object} CalendarProps Dates have the format `YYYY-MM-DD`.
 * @property {string} value
 * @property {string} minimumDate
 * @property {string} language
 * @property {(date: string) => void} onSelect
 * @property {() => void} onDismiss
 */

/**
 * Each function rejects when no installed app handles the link.
 *
 * @typedef {object} Links
 * @property {(phone: string) => Promise<void>} openPhoneCall
 * @property {(destination: Coordinates) => Promise<void>} openDirections
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} LayoutDirection
 * @property {() => 'ltr' | 'rtl'} getDirection The direction in effect since the bundle loaded.
 * @property {(direction: 'ltr' | 'rtl') => Promise<void>} setDirection Resolves once the value is
 *   stored. It takes effect after `restartApp`.
 */

export {};
