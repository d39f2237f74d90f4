import type { locations as portugueseLocations } from '../pt-BR/locations';

export const locations: typeof portugueseLocations = {
  title: 'Where we are',
  menuSubtitle: 'Headquarters, branches and leisure on the map',
  views: { map: 'Map', list: 'List' },
  kinds: { headquarters: 'Headquarters', branch: 'Branch', leisure: 'Leisure' },
  kindWithDistance: '{{kind}} · {{kilometers, number}} km away',
  directions: 'Directions',
  call: 'Call',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  myLocation: 'My location',
  youAreHere: 'You are here',
  outsideMap: 'Outside the map',
  positionProblems: {
    denied:
      "To see yourself on the map, allow location in your phone's settings.",
    unavailable:
      "We couldn't find you. Check that your phone's location is on.",
    outsideMap: 'You are outside the area of this map.',
  },
  emptyTitle: 'No addresses yet',
  emptyMessage: "The union's addresses will appear here.",
};
