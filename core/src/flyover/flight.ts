import { type Coordinates, getBearing, type MapCamera, wrapLongitude } from '../geo';
import { MAX_SATELLITE_ZOOM } from './framing';
import { getPointAlongLine, type HoleLine } from './holeLine';

const DESCENT_MS = 1500;
const MIN_TRAVEL_MS = 2000;
const TRAVEL_MS_PER_METER = 10;
const HOVER_MS = 500;
const FLIGHT_PITCH = 50;
const TEE_ZOOM = 17.6;
/** A bend is taken as a curve that starts this far before it. */
const TURN_DISTANCE_METERS = 50;

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Turns the shorter way. */
function interpolateAngle(from: number, to: number, fraction: number): number {
  return from + wrapLongitude(to - from) * fraction;
}

function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return {
    lat: interpolate(from.lat, to.lat, fraction),
    lng: wrapLongitude(interpolateAngle(from.lng, to.lng, fraction)),
  };
}

function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, fraction)))) / 2;
}

function getTravelDurationMs(line: HoleLine): number {
  return MIN_TRAVEL_MS + TRAVEL_MS_PER_METER * line.lengthMeters;
}

/** Looks along `line` from above the point `fraction` of the way to the green. */
function getTravelCamera(line: HoleLine, fraction: number): MapCamera {
  const distance = line.lengthMeters * fraction;
  const getPointAt = (offset: number) => getPointAlongLine(line, distance + offset);
  // The radius falls to 0 at both ends, so that the flight starts on the tee and ends on the green.
  const smoothingRadius = Math.min(TURN_DISTANCE_METERS, distance, line.lengthMeters - distance);
  return {
    center: interpolateCoordinates(getPointAt(-smoothingRadius), getPointAt(smoothingRadius), 0.5),
    zoom: interpolate(TEE_ZOOM, MAX_SATELLITE_ZOOM, fraction ** 3),
    heading: getBearing(getPointAt(-TURN_DISTANCE_METERS), getPointAt(TURN_DISTANCE_METERS)),
    pitch: FLIGHT_PITCH,
  };
}

export function getFlightDurationMs(line: HoleLine): number {
  return DESCENT_MS + getTravelDurationMs(line) + HOVER_MS;
}

/** A flight descends from `overview` to the tee, follows `line`, and hovers over the green. */
export function getFlightCamera(line: HoleLine, overview: MapCamera, elapsedMs: number): MapCamera {
  const camera = getTravelCamera(
    line,
    easeInOut((elapsedMs - DESCENT_MS) / getTravelDurationMs(line)),
  );
  const descent = easeInOut(elapsedMs / DESCENT_MS);
  return {
    center: interpolateCoordinates(overview.center, camera.center, descent),
    zoom: interpolate(overview.zoom, camera.zoom, descent),
    heading: (interpolateAngle(overview.heading, camera.heading, descent) + 360) % 360,
    pitch: interpolate(overview.pitch, camera.pitch, descent),
  };
}
