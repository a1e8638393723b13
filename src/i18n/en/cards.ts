export const cards = {
  blank: 'blank',
  blankWithHint: 'blank ({{hint}})',
  image: {
    title: 'Picture',
    enlarge: 'Enlarge picture',
    close: 'Close picture',
    missing: 'This picture is missing',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomHint: 'Pinch or double-tap to zoom',
    pan: { left: 'Look left', up: 'Look up', down: 'Look down', right: 'Look right' },
  },
  sound: {
    play: 'Play sound',
    playNumbered: 'Play sound {{soundNumber}}',
    stop: 'Stop sound',
    failed: 'This device can’t play that sound. It may be damaged or in another format.',
    missing: 'Sound missing',
    missingHelp: 'This sound isn’t on the device. You can remove it by editing the card.',
  },
  occlusion: {
    defaultPrompt: 'Name the hidden part',
  },
  picker: {
    camera: 'Take a photo',
    library: 'Choose from your photos',
    libraryLimit: 'Up to {{maxCount, number}} at a time',
    storing_one: 'Adding the picture',
    storing_other: 'Adding {{count, number}} pictures',
    storeFailed_one: 'Couldn’t add the picture. Free up some storage, or try another one.',
    storeFailed_other: 'Couldn’t add the pictures. Free up some storage, or try other ones.',
    openFailed: {
      camera: 'Couldn’t open the camera. Choose from your photos instead.',
      library: 'Couldn’t open that photo. Check that it’s on this device, then try again.',
    },
    denied: {
      title: 'The camera is off for Nuthatch',
      message:
        'Allow the camera in system settings to take a photo. You can still choose from your photos.',
      confirm: 'Open system settings',
      cancel: 'Not now',
    },
  },
} as const;
