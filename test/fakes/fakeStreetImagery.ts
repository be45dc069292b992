import { IMAGE_SIZE, type RemoteImage, type StreetImagery } from '@/services/imagery/streetImagery';

const { width, height } = IMAGE_SIZE;
const BROKEN_IMAGE = { uri: 'data:image/png;base64,AAAA' };

/** The credit stands in the bottom corner, where Google's attribution does. */
function drawImage(shapes: string): RemoteImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}
    <text x="${width - 6}" y="${height - 6}" text-anchor="end" font-family="sans-serif" font-size="14"
      stroke="#fff" stroke-width="3" paint-order="stroke">Drawn stand-in</text></svg>`;
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

const STREET_IMAGE = drawImage(`
  <path fill="#D6E8F7" d="M0 0h640v440H0z"/>
  <path fill="#B9B5AE" d="M0 250h640v190H0z"/>
  <path fill="#62656B" d="M308 250h24l228 190H80z"/>
  <path fill="#B4694D" d="M0 0h110l70 90v218L0 385z"/>
  <path fill="#D9BE9A" d="M180 40l70 90v40l48 50v36l-118 52z"/>
  <path fill="#6F7683" d="M640 0h-80l-90 70v242l170 73z"/>
  <path fill="#9298A3" d="M470 120l-70 50v-40l-58 90v36l128 56z"/>
  <path stroke="#F4F1E6" stroke-width="4" stroke-dasharray="22 18" d="M320 440V256"/>
  <path stroke="#2F3A4A" stroke-width="26" stroke-dasharray="24 22" opacity=".55"
    d="M14 60l156 84M14 160l156 38M14 262l156-8M626 60l-146 80M626 160l-146 36M626 262l-146-8"/>`);

const STATIC_MAP = drawImage(`
  <pattern id="blocks" width="130" height="48" patternUnits="userSpaceOnUse" patternTransform="translate(320 250) rotate(29)">
    <path fill="#fff" d="M0 0h130v48H0z"/><rect x="7" y="4" width="116" height="40" rx="3" fill="#E6E6E3"/>
  </pattern>
  <path fill="url(#blocks)" d="M0 0h640v440H0z"/>
  <path stroke="#0060DF" stroke-width="8" stroke-linecap="round" d="M250 376l140-252"/>
  <circle cx="320" cy="250" r="13" fill="#0060DF" stroke="#fff" stroke-width="4"/>`);

/**
 * Has no imagery by default, like a build without a Maps key. `streetImage` and `staticMap` are each
 * `drawn` or `broken` (the image fails to load); `streetImage=error` fails the metadata request.
 */
export function createFakeStreetImagery(scenario: URLSearchParams): StreetImagery {
  function selectImage(parameter: string, drawnImage: RemoteImage): RemoteImage | null {
    if (!scenario.has(parameter)) return null;
    return scenario.get(parameter) === 'broken' ? BROKEN_IMAGE : drawnImage;
  }

  return {
    async findStreetImage() {
      if (scenario.get('streetImage') === 'error') throw new Error('The scenario denies metadata');
      return selectImage('streetImage', STREET_IMAGE);
    },
    getStaticMap: () => selectImage('staticMap', STATIC_MAP),
  };
}
