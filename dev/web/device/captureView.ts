import type { CaptureView } from '@domain/device';
import html2canvas from 'html2canvas-pro';

import { fontFaces } from '../fonts';

/** An Image shows as a background, which html2canvas blurs when it scales. Its hidden `img` stays sharp. */
function revealImages(copy: HTMLElement) {
  for (const image of copy.querySelectorAll('img')) {
    const background = image.previousElementSibling;
    if (!background) continue;
    const objectFit = getComputedStyle(background).backgroundSize;
    Object.assign(image.style, { opacity: 1, zIndex: 0, objectFit });
    background.remove();
  }
}

export const captureView: CaptureView = async (view, { width }) => {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, {
    scale: width / element.offsetWidth,
    logging: false,
    // It copies the page first, which takes long with all the app's screens in it.
    ignoreElements: other =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
    onclone(page, copy) {
      for (const face of fontFaces) page.fonts.add(face);
      revealImages(copy);
    },
  });
  return canvas.toDataURL('image/png');
};
