export const photos = {
  viewer: 'Photo viewer',
  position: '{{position, number}} of {{total, number}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  share: 'Share',
  download: 'Download',
  notLoaded: 'Not loaded',
};
