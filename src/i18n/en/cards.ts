export const cards = {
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
