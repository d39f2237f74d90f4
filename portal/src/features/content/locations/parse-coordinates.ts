export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)`;

// A map link holds both its pin and the viewport's centre. The pin's patterns come first.
const DECIMAL_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`${DECIMAL}°?[\s,;/+]+${DECIMAL}`,
].map(pattern => new RegExp(pattern));

const SEXAGESIMAL_PATTERN =
  /(\d+)[°º]\s*(\d+)['′’]\s*([\d.,]+)["″”]\s*([NSEWLO])/gi;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function convertSexagesimal([
  ,
  degrees,
  minutes,
  seconds,
  hemisphere,
]: RegExpExecArray): number {
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + parseDecimal(seconds!) / 3600;
  return Number(magnitude.toFixed(6)) * (/[SWO]/i.test(hemisphere!) ? -1 : 1);
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map site's full link. */
export function parseCoordinates(pastedText: string): Coordinates | undefined {
  const text = pastedText.replaceAll('−', '-').replace(/%2C|%20/gi, ' ');
  const [lat, lng] = [...text.matchAll(SEXAGESIMAL_PATTERN)].map(
    convertSexagesimal,
  );
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match
    ? { lat: parseDecimal(match[1]!), lng: parseDecimal(match[2]!) }
    : undefined;
}
