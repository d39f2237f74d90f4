import { parseCoordinates } from '../../portal/src/features/content/locations/parse-coordinates';

test.each([
  '-22.2, -47.4',
  '-22,2; -47,4',
  '-22,2, -47,4',
  '−22.2° −47.4°',
  `22°12'00.0"S 47°24'00.0"W`,
  '22° 12′ 0″ S, 47° 24′ 0″ O',
  'https://example.org/maps/@-22.2,-47.4,17z',
  'https://example.org/?ll=-22.2%2C-47.4',
  'https://example.org/#map=17/-22.2/-47.4',
])('reads the coordinates in %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: -22.2, lng: -47.4 });
});

test.each([
  'https://example.org/maps/@-22.9,-47.9,17z/data=!3d-22.2!4d-47.4',
  'https://example.org/?mlat=-22.2&mlon=-47.4#map=17/-22.9/-47.9',
])('prefers the pin to the viewport in %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: -22.2, lng: -47.4 });
});

test.each(['', 'Rua do Comércio, 450', 'https://example.org/Ab3x', '-22.2'])(
  'finds no coordinates in "%s"',
  text => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);
