import { getCameraBounds, TILE_BOUNDS } from './camera';

function buildPin(lat, lng) {
  return { coordinates: { lat, lng } };
}

describe('getCameraBounds', () => {
  it('contains the origin and the pins', () => {
    const origin = { lat: 51.5, lng: -0.1 };
    const pins = [buildPin(51.6, -0.3), buildPin(51.55, 0.2)];

    expect(getCameraBounds({ origin, pins })).toEqual([-0.3, 51.5, 0.2, 51.6]);
  });

  it('ignores the pins after the fifth', () => {
    const nearestPins = Array(5).fill(buildPin(51.5, -0.1));
    const pins = [...nearestPins, buildPin(53, -2)];

    expect(getCameraBounds({ pins })).toEqual(
      getCameraBounds({ pins: nearestPins }),
    );
  });

  it('extends 5 km to each side of a single pin', () => {
    const kmPerDegreeAt60North = 55.66;

    const [west, , east] = getCameraBounds({ pins: [buildPin(60, 0)] });

    expect(west * kmPerDegreeAt60North).toBeCloseTo(-5);
    expect(east * kmPerDegreeAt60North).toBeCloseTo(5);
  });

  it('shows all tiles without an origin or pins', () => {
    expect(getCameraBounds({ pins: [] })).toEqual(TILE_BOUNDS);
  });
});
